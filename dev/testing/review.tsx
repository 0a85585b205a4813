import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {getNextCard, gradeCard, savePhrase} from '@core/corpus';
import {DAY_MS, getLocalTime, GRADES} from '@core/scheduler';

import {buildContext, seedSource} from './corpus';

/** Saves `lemma` from `form` in `text`, which is the second of three Sentences. */
export async function saveFromSentence(
  database,
  {
    text,
    lemma,
    form = lemma,
    meaningZh = null,
    title = 'Field Notes',
    previousText = 'It was late.',
  },
) {
  const {source, sentences} = await seedSource(database, {
    title,
    sentences: [previousText, text, 'Nobody spoke.'],
  });
  const context = {...buildContext(sentences[1], form), meaningZh};
  await savePhrase(database, {lemma, context}, Date.now());
  return source;
}

/** Stores Cards with an interval of 4 days and an ease of 2.5, due in `daysUntilDue`. */
export async function seedReviewCards(database, lemmas, daysUntilDue = 0) {
  const today = getLocalTime(Date.now());
  const time = {...today, now: today.now + (daysUntilDue - 4) * DAY_MS};
  for (const lemma of lemmas) {
    await savePhrase(database, {lemma}, time.now);
    const card = await getNextCard(database, time, lemmas.length);
    await gradeCard(database, {card, grade: GRADES.easy, durationMs: 0}, time);
  }
}

/** Presses a button under the card as soon as it accepts touches. */
export async function pressCardButton(testID) {
  await screen.findByTestId(testID);
  await waitFor(() =>
    expect(screen.getByTestId('double-tap-guard')).toHaveProp(
      'pointerEvents',
      'auto',
    ),
  );
  fireEvent.press(screen.getByTestId(testID));
}

export async function answerCard(gradeName) {
  await pressCardButton('show-answer-button');
  await pressCardButton(`grade-${gradeName}`);
}

export const findHeading = name => screen.findByRole('heading', {name});
