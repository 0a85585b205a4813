import {findCueOnPage, findNextCue, needsPageTurn} from '../pageRules';

function buildPosition(sentenceIndex, charOffset = 0) {
  return {sentenceIndex, charOffset};
}

function buildCues(...sentenceIndexes) {
  return sentenceIndexes.map(sentenceIndex => ({sentenceIndex}));
}

const PAGE = {
  start: buildPosition(10, 25),
  position: buildPosition(12),
  end: buildPosition(15, 30),
};

test('playback starts at the reading position', () => {
  expect(findCueOnPage(buildCues(10, 12, 14), PAGE).sentenceIndex).toBe(12);
});

test('playback starts earlier on the page if the rest has no audio', () => {
  expect(findCueOnPage(buildCues(9, 11, 40), PAGE).sentenceIndex).toBe(11);
});

test('a page without audio has no Cue', () => {
  expect(findCueOnPage(buildCues(9, 16), PAGE)).toBeUndefined();
});

test('after the last narrated chapter the next Cue is the first', () => {
  expect(findNextCue(buildCues(3, 4), PAGE.position).sentenceIndex).toBe(3);
});

test('the page turns when the narration reaches its end inside a Sentence', () => {
  expect(needsPageTurn(PAGE, buildPosition(15, 29))).toBe(false);
  expect(needsPageTurn(PAGE, buildPosition(15, 30))).toBe(true);
});

test('the page turns back only for a Sentence that is not on it', () => {
  expect(needsPageTurn(PAGE, buildPosition(10))).toBe(false);
  expect(needsPageTurn(PAGE, buildPosition(9))).toBe(true);
});
