import {buildDocument} from '../buildDocument';

const OPTIONS = {
  maxSentenceCount: 100,
  maxSentenceLength: 100,
  maxSectionCount: 20,
  maxTitleLength: 50,
  yieldIfDue: async () => {},
};

test('a sentence is on the page where it starts', async () => {
  const block = {
    kind: 'paragraph',
    text: 'We met. We left. It rained.',
    page: 3,
    pageBreaks: [{offset: 11, page: 4}],
  };
  const {sentences} = await buildDocument([block], OPTIONS);
  expect(sentences.map(({page}) => page)).toEqual([3, 3, 4]);
});

test('equal sentences of one block get their own locators', async () => {
  const getLocator = span => ({spineIndex: 0, ranges: [span]});
  const {sentences} = await buildDocument(
    [{kind: 'paragraph', text: 'Go on. Go on.', getLocator}],
    OPTIONS,
  );
  expect(sentences.map(({locator}) => locator.ranges)).toEqual([
    [[0, 6]],
    [[7, 13]],
  ]);
});

test('section titles replace headings as the starts of sections', async () => {
  const blocks = [
    {kind: 'heading', text: 'Notice'},
    {kind: 'paragraph', text: 'Read this.'},
    {kind: 'paragraph', text: 'We left.', sectionTitle: 'Departure'},
  ];
  expect((await buildDocument(blocks, OPTIONS)).sections).toEqual([
    {title: null, firstSentenceIndex: 0},
    {title: 'Departure', firstSentenceIndex: 2},
  ]);
});
