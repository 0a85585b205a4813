import {zipSync} from 'fflate';

import {buildMdx} from '../../../dev/testing/buildMdict';
import {buildStarDict} from '../../../dev/testing/buildStarDict';
import {convertFiles, getErrorCode, MP3, PNG} from './convertFiles';

const ENTRIES: [string, string][] = [
  ['ebb', 'n. 退潮\nv. 衰退'],
  ['tide', '潮'],
];
const SENSES = Object.fromEntries(ENTRIES);
const CENTRAL_HEADER = Buffer.from('PK\x01\x02');

async function convertRecord(typeSequence, record, otherFiles = {}) {
  const files = buildStarDict([['tide', record]], {typeSequence});
  return (await convertFiles({...files, ...otherFiles})).findEntries('tide')[0];
}

/** Zips the dictionary, and lets `edit` change the central header of its first file. */
function buildEditedZip(edit) {
  const zip = Buffer.from(zipSync(buildStarDict(ENTRIES)));
  edit(zip.subarray(zip.indexOf(CENTRAL_HEADER)));
  return {'harbor.zip': zip};
}

test.each([{}, {isCompressed: true}, {offsetBits: 64 as const}])(
  'reads a dictionary built with %o',
  async options => {
    expect(await convertFiles(buildStarDict(ENTRIES, options))).toMatchObject({
      name: 'Harbor Dictionary',
      entryCount: 2,
      senses: SENSES,
    });
  },
);

test('a synonym finds its entry', async () => {
  const files = buildStarDict(ENTRIES, {synonyms: [['Tides', 'tide']]});
  const {findEntries} = await convertFiles(files);
  expect(findEntries('tides')).toMatchObject([{headword: 'tide', is_alias: 1}]);
});

test.each([
  ['m', 'a < b', '<div>a &lt; b</div>'],
  ['l', Buffer.from('b3b1cfaba3acb3b1c1f7', 'hex'), '<div>潮汐，潮流</div>'],
  ['h', '<a href="bword://ebb">潮</a>', '<a href="entry:ebb">潮</a>'],
  [
    'g',
    '<span foreground="blue">n.</span>\n潮',
    '<span style="color:blue">n.</span><br>潮',
  ],
  [
    'x',
    '<c c="red">潮</c> <kref>ebb</kref>',
    '<font color="red">潮</font> <a href="entry:ebb">ebb</a>',
  ],
  ['k', '<解释项><![CDATA[&b{潮}]]></解释项>', '<div>潮</div>'],
  [
    'w',
    "'''潮''' [[ebb|退]]",
    '<div><b>潮</b> <a href="entry:ebb">退</a></div>',
  ],
  [
    'n',
    '<type>n</type><gloss>a flow</gloss>',
    '<i>n</i> <div class="definition">a flow</div>',
  ],
  ['y', 'cháo', '<div class="phonetic">cháo</div>'],
  ['r', 'img:Sea.png\natt:notes.doc', '<img src="resource:sea.png">'],
  ['P', PNG, '<img src="resource:embedded%2F1.png">'],
  ['W', MP3, '<a href="sound:embedded%2F1.wav">🔊</a>'],
])('converts a field of type %s', async (type, record, html) => {
  expect(await convertRecord(type, record, {'sea.png': PNG})).toMatchObject({
    html,
  });
});

test.each([
  ['with', 'tm', 'taɪd\0潮'],
  ['without', '', 'ttaɪd\0X\0\0\0\x01?m潮\0'],
])(
  'splits the fields of a record %s a type sequence',
  async (_, types, record) => {
    expect(await convertRecord(types, record)).toMatchObject({
      reading: 'taɪd',
      sense: '潮',
    });
  },
);

test.each([
  ['harbor.dict', -1, false],
  ['harbor.idx', -1, false],
  ['harbor.idx', 12, false],
  ['harbor.ifo', 5, false],
  ['harbor.dict.dz', -9, true],
])('%s cut at offset %i is damaged', async (name, end, isCompressed) => {
  const files = buildStarDict(ENTRIES, {isCompressed});
  expect(
    await getErrorCode({...files, [name]: files[name].subarray(0, end)}),
  ).toBe('damaged');
});

test('reads a ZIP made by macOS', async () => {
  const zip = zipSync({
    词典: buildStarDict(ENTRIES),
    '__MACOSX/词典/._harbor.ifo': PNG,
  });
  expect((await convertFiles({'a.ZIP': zip})).senses).toEqual(SENSES);
});

test("a ZIP's res directory holds the resources", async () => {
  const zip = zipSync({
    harbor: {...buildStarDict(ENTRIES), 'res/pictures/sea.png': PNG},
  });
  expect((await convertFiles({'a.zip': zip})).resources).toMatchObject([
    {path: 'pictures/sea.png'},
  ]);
});

test.each([
  ['missingStarDictFile', {'a.ifo': PNG, 'a.idx': PNG}],
  [
    'multipleDictionaries',
    {...buildStarDict(ENTRIES), 'a.mdx': buildMdx(ENTRIES)},
  ],
  ['unsupportedFormat', {'inner.zip': zipSync(buildStarDict(ENTRIES))}],
])("a ZIP's content is refused with %s", async (code, files) => {
  expect(await getErrorCode({'a.zip': zipSync(files)})).toBe(code);
});

test.each([
  ['declares 3 GB', 'tooLarge', header => header.writeUInt32LE(3e9, 24)],
  [
    'exceeds its declared size',
    'damaged',
    header => header.writeUInt32LE(9, 24),
  ],
  ['has a wrong checksum', 'damaged', header => header.writeUInt32LE(0, 16)],
  ['is encrypted', 'passwordProtected', header => header.writeUInt16LE(1, 8)],
])('a ZIP member that %s is refused with %s', async (_, code, edit) => {
  expect(await getErrorCode(buildEditedZip(edit))).toBe(code);
});
