import {parseTranslation} from '../builder/chineseSenses';
import {convertArpabetToIpa, findWordReading} from '../builder/pronunciation';

describe('parseTranslation', () => {
  it('merges transitive and intransitive senses', () => {
    expect(parseTranslation('vt. 锯, 锯开\\nvi. 锯, 拉锯').senses).toEqual([
      {partOfSpeech: 'v', glosses: ['锯', '锯开', '拉锯']},
    ]);
  });

  it('drops domain lines when there is a general one', () => {
    expect(
      parseTranslation('n. 银行\\n[医] 库\\n血库\\n[网络] 班克').senses,
    ).toEqual([{partOfSpeech: 'n', glosses: ['银行']}]);
  });

  it('keeps the domain line of a technical term', () => {
    expect(parseTranslation('[化] 烟酸')).toMatchObject({
      senses: [{glosses: ['烟酸']}],
      isTechnical: true,
    });
  });

  it('reads an inflection note as a base form', () => {
    expect(parseTranslation('go的过去式')).toMatchObject({
      senses: [],
      baseForms: ['go'],
    });
  });

  it('does not split a gloss inside brackets', () => {
    expect(
      parseTranslation('n. (金属,玻璃的)蚀刻剂').senses[0].glosses,
    ).toEqual(['（金属，玻璃的）蚀刻剂']);
  });
});

describe('pronunciation', () => {
  it.each([
    ['S P R IH1 NG', 'sprɪŋ'],
    ['HH EH1 Z AH0 T EY2 T', 'ˈhezəteɪt'],
    ['AH2 N D ER0 S T AE1 N D', 'ˌʌndərˈstænd'],
    ['AH0 CH IY1 V', 'əˈtʃiːv'],
  ])('converts %s to /%s/', (arpabet, expected) => {
    expect(convertArpabetToIpa(arpabet)).toBe(expected);
  });

  it('takes the variant that ECDICT gives', () => {
    expect(findWordReading('wind', 'wind')).toBe('wɪnd');
  });

  it("modernizes ECDICT's notation for a word that CMUdict lacks", () => {
    expect(findWordReading('curricle', "'kʌrikl")).toBe('ˈkʌrɪkl');
  });
});
