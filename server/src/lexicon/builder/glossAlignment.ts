import type {SenseGroup} from '@phrasetrail/corpus';

import type {BuiltEntry, Sources} from './entries';
import {type KeywordExtractor, listLinkedSynsets} from './keywords';
import type {SourceSynset} from './wordNet';

/** The Chinese glosses of an English word that describes a synset. */
interface Evidence {
  /** The glosses between vertical bars: "|春天|春季|". */
  glossText: string;
  weight: number;
}

type GlossScores = Map<string, number>;

const WORDNET_CLASSES = new Set<string | null>(['n', 'v', 'adj', 'adv']);
const WEIGHTS = {synonym: 1, definition: 0.7, broader: 0.5, related: 0.5};
const SUBSTRING_SIMILARITY = 0.6;
const CHARACTER_SIMILARITY = 0.4;
/** Both dictionaries list common senses first. */
const ORDER_WEIGHT = 0.12;
const FIRST_SENSE_ORDER_WEIGHT = 0.6;
const MIN_SECOND_GLOSS_SHARE = 0.92;
/** A gloss that shares a character with the best one is likely its synonym. */
const MIN_SIMILAR_GLOSS_SHARE = 0.65;
const MAX_MEANING_LENGTH = 12;

/** Removes notes and the affixes that only mark a part of speech. */
function getGlossStem(gloss: string): string {
  return (
    gloss.replace(/（.*?）|〈.*?〉|…|^使(?=..)|(?<=.)[的地]$/g, '') || gloss
  );
}

function scoreGloss(gloss: string, evidence: Evidence[]): number {
  const stem = getGlossStem(gloss);
  const characters = [...stem];
  let score = 0;
  for (const {glossText, weight} of evidence) {
    if (glossText.includes(stem)) {
      score +=
        weight * (glossText.includes(`|${stem}|`) ? 1 : SUBSTRING_SIMILARITY);
    } else {
      const shared = characters.filter(char => glossText.includes(char));
      score +=
        weight * CHARACTER_SIMILARITY * (shared.length / characters.length);
    }
  }
  return score;
}

function listGlosses(groups: SenseGroup[], synset: SourceSynset): string[] {
  const matching = groups.filter(
    ({partOfSpeech}) => partOfSpeech === synset.partOfSpeech,
  );
  // WordNet files numerals, interjections and the like under its four classes.
  const unclassified = groups.filter(
    ({partOfSpeech}) => !WORDNET_CLASSES.has(partOfSpeech),
  );
  return (matching.length > 0 ? matching : unclassified).flatMap(
    ({glosses}) => glosses,
  );
}

/** Senses compete: a gloss counts less where another sense has more evidence for it. */
function selectGlosses(
  scores: GlossScores,
  allScores: GlossScores[],
): string | null {
  const [best, second] = [...scores]
    .map(([gloss, score]) => ({
      gloss,
      score:
        score *
        Math.sqrt(
          score / Math.max(...allScores.map(other => other.get(gloss) ?? 0)),
        ),
    }))
    .sort((left, right) => right.score - left.score);
  if (!best || !second) {
    return best?.gloss ?? null;
  }
  const pair = `${best.gloss}，${second.gloss}`;
  const bestStem = getGlossStem(best.gloss);
  const secondStem = getGlossStem(second.gloss);
  const minShare = [...secondStem].some(char => bestStem.includes(char))
    ? MIN_SIMILAR_GLOSS_SHARE
    : MIN_SECOND_GLOSS_SHARE;
  const isSecondUseful =
    second.score >= best.score * minShare &&
    pair.length <= MAX_MEANING_LENGTH &&
    secondStem !== bestStem;
  return isSecondUseful ? pair : best.gloss;
}

/**
 * Returns a function that gives each WordNet sense of an entry a short Chinese
 * meaning: the entry's glosses that also translate the sense's synonyms,
 * definition words and linked synsets. "Coil spring" is 螺旋弹簧, so the sense
 * of "spring" above it is 弹簧.
 */
export function createGlossAligner(
  entries: Map<string, BuiltEntry>,
  sources: Sources,
  extractKeywords: KeywordExtractor,
) {
  const glossTexts = new Map<string, string>();
  for (const [lemma, {entry}] of entries) {
    const glosses = entry.sensesZh.flatMap(group => group.glosses);
    glossTexts.set(lemma, `|${glosses.map(getGlossStem).join('|')}|`);
  }

  function collectEvidence(lemma: string, synset: SourceSynset): Evidence[] {
    function weighWords(words: string[], weight: number): Evidence[] {
      const otherWords = [...new Set(words)].filter(word => word !== lemma);
      return otherWords.map(word => ({
        glossText: glossTexts.get(word) ?? '',
        weight: weight / Math.sqrt(otherWords.length),
      }));
    }
    const listLemmas = (ids: number[]) =>
      listLinkedSynsets(ids, sources).flatMap(linked => linked.lemmas);
    return [
      ...weighWords(synset.lemmas, WEIGHTS.synonym),
      ...weighWords(extractKeywords(synset.definition), WEIGHTS.definition),
      ...weighWords(listLemmas(synset.broaderIds), WEIGHTS.broader),
      ...weighWords(listLemmas(synset.relatedIds), WEIGHTS.related),
    ];
  }

  /** The synonym with the fewest senses is the most likely to mean this one. */
  function listSynonymGlosses(synset: SourceSynset): string[] {
    return (
      synset.lemmas
        .flatMap(lemma => entries.get(lemma) ?? [])
        .sort((left, right) => left.senses.length - right.senses.length)
        .map(({entry}) => listGlosses(entry.sensesZh, synset))
        .find(glosses => glosses.length > 0) ?? []
    );
  }

  function scoreGlosses(
    {entry, senses}: BuiltEntry,
    synset: SourceSynset,
  ): GlossScores {
    const ownGlosses = listGlosses(entry.sensesZh, synset);
    const glosses =
      ownGlosses.length > 0 ? ownGlosses : listSynonymGlosses(synset);
    const evidence =
      glosses.length > 1 ? collectEvidence(entry.lemma, synset) : [];
    const firstSense = senses.find(
      sense => sense.synset.partOfSpeech === synset.partOfSpeech,
    );
    const orderWeight =
      firstSense?.synset === synset ? FIRST_SENSE_ORDER_WEIGHT : ORDER_WEIGHT;
    return new Map(
      glosses.map((gloss, index) => [
        gloss,
        scoreGloss(gloss, evidence) + orderWeight / (index + 1),
      ]),
    );
  }

  return function alignGlosses(built: BuiltEntry): (string | null)[] {
    const allScores = built.senses.map(({synset}) =>
      scoreGlosses(built, synset),
    );
    return allScores.map(scores => selectGlosses(scores, allScores));
  };
}
