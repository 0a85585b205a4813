import {listDestinations} from '../logic/destinations';

function getFileNames(names: string[], {hasMediaSources = true} = {}) {
  const files = names.map(name => ({name}));
  return Object.fromEntries(
    listDestinations(files, {hasMediaSources}).map(destination => [
      destination.name,
      destination.files.map(({name}) => name),
    ]),
  );
}

test.each([
  ['Novel.epub', ['source']],
  ['Novel.epub.zip', ['source']],
  ['Paper.PDF', ['source']],
  ['Film.mkv', ['source']],
  ['Lesson.mp3', ['source']],
  ['Notes.txt', ['source', 'wordList']],
  ['Film.srt', ['subtitles', 'source']],
  ['Words.csv', ['wordList', 'dictionary']],
  ['有道单词本.xml', ['wordList']],
  ['Harbor.MDX', ['dictionary']],
  ['Harbor.dict.dz', ['dictionary']],
  ['Harbor.tab', ['dictionary']],
  ['Harbor.zip', ['dictionary']],
])('%s is offered as %j', (name, expectedNames) => {
  expect(Object.keys(getFileNames([name]))).toEqual(expectedNames);
});

test.each(['Report.docx', 'download', 'Photo.png'])(
  '%s goes to the importer, which identifies or refuses it',
  name => {
    expect(getFileNames([name])).toEqual({source: [name]});
  },
);

test('subtitles stay with the video that they came with', () => {
  const names = ['Film.mp4', 'Film.en.srt'];
  expect(getFileNames(names)).toEqual({source: names});
});

test('subtitles are only a text while the Library has no media', () => {
  expect(getFileNames(['Film.srt'], {hasMediaSources: false})).toEqual({
    source: ['Film.srt'],
  });
});

test('a dictionary keeps its resources', () => {
  const names = ['Harbor.mdx', 'Harbor.1.mdd', 'style.css', 'cover.png'];
  expect(getFileNames(names)).toEqual({dictionary: names});
});

test('a book is separated from a dictionary', () => {
  expect(getFileNames(['Harbor.mdx', 'Novel.epub'])).toEqual({
    source: ['Novel.epub'],
    dictionary: ['Harbor.mdx'],
  });
});

test('word lists are offered one at a time', () => {
  expect(getFileNames(['1.csv', '2.csv']).wordList).toEqual(['1.csv']);
});
