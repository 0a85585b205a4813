import {createExtractorFixture} from '../../../dev/testing/extractorFixture';

const {listLemmas, close} = createExtractorFixture();
afterAll(close);

it.each([
  ['after "kind of"', 'We kind of point out the risks.', 'point out'],
  ['after "pretty much"', 'The room is pretty much set up.', 'set up'],
  ['after "people"', 'Can people sign up online?', 'sign up'],
  ['after "this one"', 'This one lights up at night.', 'light up'],
  ['after a rare subject', 'Sometimes gmail times out.', 'time out'],
  ['after a verb of perception', 'We saw orders pick up.', 'pick up'],
  ['before a gerund', 'Shops in the area end up closing.', 'end up'],
  ['before "until"', 'We did not meet up until June.', 'meet up'],
  ['before "you know"', 'they shut it off you know', 'shut off'],
  ['before "that\'s"', "something is going on that's odd", 'go on'],
  ['before an infinitive', 'Nobody stepped up to cook.', 'step up'],
  ['around "this one"', 'Try this one out.', 'try out'],
  ['around "that one"', 'I will sort that one out.', 'sort out'],
  ['around "each other"', 'We cheer each other up.', 'cheer up'],
  ['around "stuff"', 'I like to look stuff up.', 'look up'],
  ['around a possessive', "They cut that farmer's water off.", 'cut off'],
  ['after "going to"', 'It is going to work out.', 'work out'],
])('finds a phrasal verb %s', (_, text, expected) => {
  expect(listLemmas(text)).toContain(expected);
});

it.each([
  ['a noun after "this kind of"', 'I like this kind of set up.', 'set up'],
  [
    'a plural after an adjective',
    'The higher prices out in Utah hurt.',
    'price out',
  ],
  ['a noun after a verb', 'We expect cuts in spring.', 'cut in'],
  ['"even" after "be"', "The album isn't even out.", 'even out'],
  ['"back" after "be" and an adverb', 'The site is now back up.', 'back up'],
  ['a path after an object', 'She threw it out the window.', 'throw out'],
  ['a path with "a"', 'We pushed the cart up a hill.', 'push up'],
  ['the goal of "get"', 'We got up to the roof.', 'get up'],
  ['a limit after "face"', 'He faces up to ten years.', 'face up to'],
  ['a place after "type"', 'I cannot type in the box.', 'type in'],
  [
    'a preposition after "whatever"',
    'Whatever you put in the pot will burn.',
    'put in',
  ],
])('does not take %s for a phrasal verb', (_, text, lemma) => {
  expect(listLemmas(text)).not.toContain(lemma);
});
