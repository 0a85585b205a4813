import {importEpub} from '@dev/testing/importEpub';

async function readTexts(body: string, css = '') {
  const {sentences} = await importEpub({
    chapters: [{body, head: '<link rel="stylesheet" href="book.css"/>'}],
    files: {'OPS/book.css': css},
  });
  return sentences.map(({text}) => text);
}

describe('license notices', () => {
  test.each([
    'class="pg-boilerplate pgheader"',
    'epub:type="backmatter copyright-page"',
    'epub:type="imprint"',
  ])('a section with %s is left out', async attribute => {
    expect(
      await readTexts(
        `<p>We sailed at dawn.</p><section ${attribute}><p>It is in the public domain.</p></section>`,
      ),
    ).toEqual(['We sailed at dawn.']);
  });
});

describe('blocks', () => {
  test('a heading is its own sentence', async () => {
    const {sentences} = await importEpub({
      chapters: [{body: '<h2>One. The Harbour</h2><p>We sailed at dawn.</p>'}],
    });
    expect(sentences).toMatchObject([
      {text: 'One. The Harbour', isHeading: true, paragraphIndex: 0},
      {text: 'We sailed at dawn.', isHeading: false, paragraphIndex: 1},
    ]);
  });

  test.each([
    [
      'table cells',
      '<table><tr><td>red wine</td><td>green tea</td></tr></table>',
    ],
    ['list items', '<ul><li>red wine</li><li>green tea</li></ul>'],
    ['short paragraphs', '<p>red wine</p><p>green tea</p>'],
    [
      'lines with two breaks between them',
      '<p>red wine<br/> <br/>green tea</p>',
    ],
    ['preformatted paragraphs', '<pre>red\nwine\n\ngreen\ntea</pre>'],
  ])('%s are separate sentences', async (_name, body) => {
    expect(await readTexts(body)).toEqual(['red wine', 'green tea']);
  });

  test.each([
    ['line breaks', '<p>The tide came in,<br/>The gulls flew out.</p>'],
    [
      'line breaks with end tags',
      '<p>The tide came in,<br></br>The gulls flew out.</p>',
    ],
    [
      'an element for each line',
      '<div class="stanza"><div>The tide came in,</div><div>The gulls flew out.</div></div>',
    ],
    [
      'spans displayed as blocks',
      '<p><span class="l">The tide came in,</span><span class="l">The gulls flew out.</span></p>',
    ],
  ])('a sentence continues across verse with %s', async (_name, body) => {
    expect(await readTexts(body, 'span.l {display: block}')).toEqual([
      'The tide came in, The gulls flew out.',
    ]);
  });

  test('a sentence continues across the paragraphs of a converted PDF', async () => {
    expect(
      await readTexts(
        '<p>The ferry left the harbour an hour late because the</p><p>captain overslept.</p>',
      ),
    ).toEqual([
      'The ferry left the harbour an hour late because the captain overslept.',
    ]);
  });

  test('a paragraph of a million characters is split between sentences', async () => {
    const texts = await readTexts(
      `<p>${'The boats came home early. '.repeat(40_000)}</p>`,
    );
    expect(texts).toHaveLength(40_000);
    expect(new Set(texts)).toEqual(new Set(['The boats came home early.']));
  });

  test('text inside 20,000 nested elements is read', async () => {
    expect(await readTexts(`${'<span>'.repeat(20_000)}We sailed.`)).toEqual([
      'We sailed.',
    ]);
  });

  test('a Chinese paragraph translates the English one above it', async () => {
    const {sentences} = await importEpub({
      chapters: [{body: '<p>We sailed at dawn.</p><p>我们在黎明启航。</p>'}],
    });
    expect(sentences).toMatchObject([
      {text: 'We sailed at dawn.', translation: '我们在黎明启航。'},
    ]);
  });
});

describe('inline markup', () => {
  test.each(['', '.first {display: block; float: left}'])(
    'a drop capital is part of its word with the style "%s"',
    async css => {
      expect(
        await readTexts(
          '<p><span class="first">T</span>he tide rose.</p>',
          css,
        ),
      ).toEqual(['The tide rose.']);
    },
  );

  test.each([
    ['a note reference', '<a epub:type="noteref" href="#n1">1</a>'],
    [
      'a note reference with an ARIA role',
      '<a role="doc-noteref" href="#n1">iv</a>',
    ],
    ['a superscript link', '<a href="notes.xhtml#n1"><sup>12</sup></a>'],
    ['a bracketed link', '<a href="#n1">[3]</a>'],
    ['a superscript number', '<sup>7</sup>'],
    ['a page marker', '<span epub:type="pagebreak">42</span>'],
    ['a page number', '<span class="pagenum">[Pg 42]</span>'],
    ['a line number', '<span class="lnum">10</span>'],
    ['ruby text', '<ruby><rp>(</rp><rt>潮水</rt><rp>)</rp></ruby>'],
    ['an element with the hidden attribute', '<span hidden="">secret</span>'],
    [
      'an element hidden by its style',
      '<span style="display: none">secret</span>',
    ],
    ['an element hidden by a style sheet', '<span class="off">secret</span>'],
    ['a script', '<script>let secret;</script>'],
    ['the fallback of an audio element', '<audio>No audio</audio>'],
  ])('%s is in no sentence', async (_name, markup) => {
    expect(
      await readTexts(
        `<p>The tide${markup} rose.</p>`,
        '/* x */ .a, .off {display: none}',
      ),
    ).toEqual(['The tide rose.']);
  });

  test('a note reference after a period does not join two sentences', async () => {
    expect(
      await readTexts('<p>It rose.<a href="#n1">1</a> We left.</p>'),
    ).toEqual(['It rose.', 'We left.']);
  });

  test.each([
    [
      'a word that links to a note',
      'A <a epub:type="noteref" href="#n1">civil</a> reply.',
      'A civil reply.',
    ],
    [
      'a linked chapter number',
      'See chapter <a href="#c2">2</a> now.',
      'See chapter 2 now.',
    ],
    ['an ordinal suffix', 'The 2<sup>nd</sup> boat.', 'The 2nd boat.'],
    ['an exponent', 'Ten km<sup>2</sup> of sand.', 'Ten km2 of sand.'],
    [
      'text inside an unclosed page marker',
      '<span epub:type="pagebreak">We left.</span>',
      'We left.',
    ],
    [
      'text that is hidden only in print',
      '<span class="off">We left.</span>',
      'We left.',
    ],
  ])('%s stays', async (_name, markup, expected) => {
    expect(
      await readTexts(
        `<p>${markup}</p>`,
        '@media print {.off {display: none}}',
      ),
    ).toEqual([expected]);
  });

  test('the body of a footnote is a sentence without its back link', async () => {
    expect(
      await readTexts(
        '<p>We left.</p><aside epub:type="footnote"><a href="#r1">[1]</a> At low tide.</aside>',
      ),
    ).toEqual(['We left.', 'At low tide.']);
  });
});
