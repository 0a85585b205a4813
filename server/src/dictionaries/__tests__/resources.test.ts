import {execFileSync} from 'node:child_process';

import {buildMdd} from '../../../dev/testing/buildMdict';
import {convertEntry, MP3, PNG} from './convertFiles';

const LINK = '<link rel="stylesheet" href="harbor.css">';

const convertCss = async (css, otherFiles = {}) =>
  (await convertEntry(`${LINK}潮`, {'harbor.css': css, ...otherFiles}))
    .stylesheet;

function encodeTone(codec, format) {
  const options = `-v error -f lavfi -i sine=d=0.2:r=16000 -c:a ${codec} -f ${format} -`;
  return execFileSync('ffmpeg', options.split(' '));
}

test('entries refer to the files of several MDDs, in any case and with either slash', async () => {
  const {html} = await convertEntry(
    '<a href="sound://UK/tide%201.mp3"><img src="\\img\\Play.png"></a>',
    {
      'harbor.mdd': buildMdd([['img/play.PNG', PNG]]),
      'harbor.1.mdd': buildMdd([['uk/tide 1.mp3', MP3]]),
    },
  );
  expect(html).toBe(
    '<a href="sound:uk%2Ftide%201.mp3"><img src="resource:img%2Fplay.png"></a>',
  );
});

test('scripts in an MDD are not stored', async () => {
  const mdd = buildMdd([
    ['a.js', Buffer.from('run()')],
    ['a.png', PNG],
  ]);
  const {resources} = await convertEntry('潮', {'harbor.mdd': mdd});
  expect(resources).toEqual([
    {path: 'a.png', media_type: 'image/png', data: PNG},
  ]);
});

test('an audio element becomes one link', async () => {
  const {html} = await convertEntry(
    '<audio><source src="a.mp3"><source src="b.mp3"></audio>',
    {'a.mp3': MP3, 'b.mp3': MP3},
  );
  expect(html).toBe('<a href="sound:a.mp3">🔊</a>');
});

test('Speex and ADPCM recordings become MP3, without a damaged neighbor', async () => {
  const mdd = buildMdd([
    ['a.spx', encodeTone('libspeex', 'ogg')],
    ['b.spx', Buffer.from('OggS')],
    ['c.wav', encodeTone('adpcm_ms', 'wav')],
  ]);
  const {resources} = await convertEntry('潮', {'harbor.mdd': mdd});
  expect(
    resources.map(row => [
      row.path,
      row.media_type,
      row.data.toString('latin1', 0, 3),
    ]),
  ).toEqual([
    ['a.spx', 'audio/mpeg', 'ID3'],
    ['c.wav', 'audio/mpeg', 'ID3'],
  ]);
});

test('names the stylesheet and the MDD that were not picked', async () => {
  const {missingFileNames} = await convertEntry(
    `${LINK}<a href="sound://a.mp3">潮</a>`,
  );
  expect(missingFileNames).toEqual(['harbor.css', 'harbor.mdd']);
});

test("a picked stylesheet replaces the MDD's", async () => {
  const mdd = buildMdd([['harbor.css', Buffer.from('b{color:red}')]]);
  expect(await convertCss('b{color:blue}', {'harbor.mdd': mdd})).toBe(
    'b{color:blue}',
  );
});

test('a stylesheet that entries do not link is left out', async () => {
  expect(await convertCss('b{top:0}', {'night.css': 'i{top:0}'})).toBe(
    'b{top:0}',
  );
});

test('a renamed stylesheet still applies', async () => {
  const {stylesheet} = await convertEntry(`${LINK}潮`, {
    'harbor (1).css': 'b{top:0}',
  });
  expect(stylesheet).toBe('b{top:0}');
});

test('a repeated style element moves to the stylesheet once', async () => {
  expect(
    await convertEntry('<style>b{top:0}</style>潮'.repeat(2)),
  ).toMatchObject({
    html: '潮潮',
    stylesheet: 'b{top:0}',
  });
});

test("a stylesheet's URLs are relative to its directory", async () => {
  const mdd = buildMdd([
    ['css/a.css', Buffer.from("b{background:url('img/a.png?v=2')}")],
    ['css/img/a.png', PNG],
  ]);
  const {stylesheet} = await convertEntry('潮', {'harbor.mdd': mdd});
  expect(stylesheet).toContain('url("resource:css%2Fimg%2Fa.png")');
});

test.each([
  '@import "https://example.com/a.css";',
  '@\\69mport url(https://example.com/a.css);',
  'b{background:URL( "//example.com/a.png" )}',
  'b{background:\\75rl(https://example.com/a.png)}',
])('removes the remote URL of %s', async css => {
  const stylesheet = await convertCss(`${css}i{top:0}`);
  expect(stylesheet).not.toContain('example.com');
  expect(stylesheet).toContain('i{top:0}');
});

test('a stylesheet cannot end its style element', async () => {
  expect(await convertCss('b:after{content:"</style>"}')).toBe(
    'b:after{content:"\\3c /style>"}',
  );
});

test('an entry that is nested too deeply is refused', async () => {
  await expect(convertEntry('<div>'.repeat(6000))).rejects.toMatchObject({
    code: 'tooLarge',
  });
});
