import {createEpisodeSearch} from '../search';

const STORM = {title: 'The Storm', summary: 'Why the ferry was late.'};
const FERRY = {title: 'The Ferry’s Captain', summary: ''};
const searchEpisodes = createEpisodeSearch([STORM, FERRY]);

test('a blank query lists every episode', () => {
  expect(searchEpisodes(' ')).toEqual([STORM, FERRY]);
});

test('a match in the title precedes one in the summary', () => {
  expect(searchEpisodes('FERRY')).toEqual([FERRY, STORM]);
});

test('every word must match, in any order', () => {
  expect(searchEpisodes('ferry storm')).toEqual([STORM]);
});

test('a straight apostrophe matches a curly one', () => {
  expect(searchEpisodes("ferry's")).toEqual([FERRY]);
});
