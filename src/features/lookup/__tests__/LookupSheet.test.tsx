import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import {
  editPhrase,
  findPhraseByLemma,
  getNextCard,
  listOccurrences,
  savePhrase,
} from '@core/corpus';
import {seedSource} from '@dev/testing/corpus';
import {
  closeSheet,
  createLookupApp,
  renderSentences,
  tapWord,
} from '@dev/testing/lookupSheet';
import {pressButton} from '@dev/testing/pressButton';
import {renderApp} from '@dev/testing/renderApp';

import {LookupSheet, TappableSentence} from '..';

const GLOSSARY = {
  ice: ['冰'],
  spring: ['弹簧', '春天'],
  remarkable: ['非凡的'],
  moss: ['苔藓'],
  green: ['绿色'],
  captain: ['船长'],
};
const IDIOM = {
  lemma: 'break the ice',
  definitionZh: '打破僵局',
  meaningZh: '活跃气氛',
};
const IDIOM_SENTENCE = 'Games help break the ice.';
const SPRING_SENTENCE = 'A rusty spring snapped.';

let app;
beforeEach(async () => {
  app = await createLookupApp(GLOSSARY, {...GLOSSARY, rusty: ['生锈的']});
});

const findHeadword = name => screen.findByRole('heading', {name});

function expectCandidates(expectedLabels) {
  return waitFor(() =>
    expect(
      screen
        .getAllByTestId('lookup-candidate')
        .map(pill => pill.props.accessibilityLabel),
    ).toEqual(expectedLabels),
  );
}

async function saveEntry(lemma) {
  await pressButton('Save');
  await screen.findByText('Saved');
  return findPhraseByLemma(app.database, lemma);
}

async function selectSense(name) {
  await pressButton('Change');
  await userEvent.press(await screen.findByRole('radio', {name}));
}

describe('candidates', () => {
  it('offers the expression first and the word second', async () => {
    await renderSentences(app, [IDIOM_SENTENCE], [IDIOM]);
    await tapWord('ice');
    await expectCandidates(['break the ice', 'ice']);
  });

  it('offers the expression in a text of several sentences', async () => {
    const texts = ['Nobody spoke.', IDIOM_SENTENCE];
    const {sentences} = await seedSource(app.database, {
      sentences: texts,
      phrases: [IDIOM],
    });
    renderApp(
      app,
      <TappableSentence text={texts.join(' ')} sentenceId={sentences[0].id} />,
    );
    await tapWord('ice');
    await expectCandidates(['break the ice', 'ice']);
  });

  it('offers the tapped part of an unlisted hyphenated word first', async () => {
    await renderSentences(app, ['A moss-green coat.']);
    await tapWord('green');
    await expectCandidates(['green', 'moss']);
  });

  it('ignores quotation marks and a possessive', async () => {
    await renderSentences(app, ['‘Captain’s orders.’']);
    await tapWord('Captain');
    expect(await findHeadword('captain')).toBeOnTheScreen();
  });

  it('shows no pill for a single candidate', async () => {
    await renderSentences(app, ['The captain slept.']);
    await tapWord('captain');
    await findHeadword('captain');
    expect(screen.queryByTestId('lookup-candidate')).toBeNull();
  });
});

describe('saving', () => {
  it('gives a word inside an expression its own Occurrence', async () => {
    await renderSentences(app, [IDIOM_SENTENCE], [IDIOM]);
    await tapWord('ice');
    const idiom = await saveEntry('break the ice');
    await pressButton('ice');
    const word = await saveEntry('ice');

    expect(idiom.card.context.spans).toEqual([[11, 24]]);
    expect(word.card.context.spans).toEqual([[21, 24]]);
    expect([idiom.occurrenceCount, word.occurrenceCount]).toEqual([1, 1]);
  });

  it('marks exactly the displayed word when it has soft hyphens', async () => {
    await renderSentences(app, ['So re\u00admark\u00adable!']);
    await tapWord('mark');
    await findHeadword('remarkable');

    expect((await saveEntry('remarkable')).card.context.spans).toEqual([
      [3, 15],
    ]);
  });

  it('keeps one meaning for each sentence of a Phrase', async () => {
    await renderSentences(app, [SPRING_SENTENCE, 'It rains in spring.']);
    await tapWord('spring');
    await screen.findByText('弹簧');
    await saveEntry('spring');
    closeSheet();
    await tapWord('spring', 1);
    await selectSense(/春天/);
    const {id, card} = await saveEntry('spring');

    const {items} = await listOccurrences(app.database, id);
    expect(items.map(item => item.meaningZh)).toEqual(['弹簧', '春天']);
    expect(card.context.meaningZh).toBe('弹簧');
  });

  it('stores a sense that is selected after saving in the Card', async () => {
    await renderSentences(app, [SPRING_SENTENCE]);
    await tapWord('spring');
    await saveEntry('spring');
    await selectSense(/春天/);

    await waitFor(async () => {
      const {card} = await findPhraseByLemma(app.database, 'spring');
      expect(card.context.meaningZh).toBe('春天');
    });
  });

  it('puts the Card first in the queue with Add to review now', async () => {
    await savePhrase(app.database, {lemma: 'earlier'}, 1);
    await renderSentences(app, [SPRING_SENTENCE]);
    await tapWord('spring');
    await pressButton('Add to review now');
    await screen.findByText('In today’s review');

    const {phrase} = await getNextCard(
      app.database,
      {now: Date.now(), utcOffsetMinutes: 0},
      20,
    );
    expect(phrase.lemma).toBe('spring');
    expect(app.platform.haptics.effects).toEqual(['success']);
  });

  it('queues the explanation if the server has not answered yet', async () => {
    jest.spyOn(app.api, 'request').mockReturnValue(new Promise(() => {}));
    await renderSentences(app, [SPRING_SENTENCE]);
    await tapWord('spring');
    await saveEntry('spring');

    expect(app.account.requestQueue.listPending('explain')).toHaveLength(1);
  });

  it('saves unknown typed words without a context', async () => {
    renderApp(app, <LookupSheet target={{text: 'Zorbly', span: [0, 6]}} />);
    await screen.findByText('Not in the dictionary');

    expect((await saveEntry('zorbly')).card.context).toBeNull();
  });
});

describe('content', () => {
  it('shows the stored meaning and the count without a connection', async () => {
    app.api.isConnected = false;
    await renderSentences(app, [IDIOM_SENTENCE], [IDIOM]);
    await tapWord('ice');

    expect(await screen.findByText('活跃气氛')).toBeOnTheScreen();
    expect(screen.getByText('Appears once in 1 source')).toBeOnTheScreen();
  });

  it('prefers the edited definition to the dictionary', async () => {
    const phraseId = await savePhrase(app.database, {lemma: 'spring'}, 1);
    await editPhrase(app.database, phraseId, {definitionZh: '发条'}, 2);
    await renderSentences(app, [SPRING_SENTENCE]);
    await tapWord('spring');

    await screen.findByText('Your saved definition');
    expect(screen.getByTestId('definition')).toHaveTextContent('发条');
  });

  it('switches the explanation to English', async () => {
    await renderSentences(app, [SPRING_SENTENCE]);
    await tapWord('spring');
    await userEvent.press(await screen.findByLabelText('Explain in English'));

    expect(await screen.findByTestId('definition')).toHaveTextContent(
      'n. the sense of spring',
    );
  });

  it('retries a lookup that needed a connection', async () => {
    app.api.isConnected = false;
    await renderSentences(app, [SPRING_SENTENCE]);
    await tapWord('rusty');
    await screen.findByText('Needs connection');
    app.api.isConnected = true;
    await pressButton('Retry');

    expect(await screen.findByText('Online dictionary')).toBeOnTheScreen();
  });

  it('mentions the download of the offline dictionary', async () => {
    app.api.isConnected = false;
    await renderSentences(app, [SPRING_SENTENCE]);
    await tapWord('rusty');
    act(() =>
      app.services.coreLexicon.store.setState({
        status: 'downloading',
        progress: 0.4,
      }),
    );

    expect(await screen.findByText(/downloading \(40%\)/)).toBeOnTheScreen();
  });

  it('retries after the dictionary has failed', async () => {
    jest
      .spyOn(app.dictionary, 'findEntries')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await renderSentences(app, [SPRING_SENTENCE]);
    await tapWord('spring');
    await pressButton('Retry');

    expect(await screen.findByText('Built-in dictionary')).toBeOnTheScreen();
  });

  it('offers no Save for text without an English word', async () => {
    renderApp(app, <LookupSheet target={{text: '你好', span: [0, 2]}} />);

    await screen.findByText('Can’t look this up');
    expect(screen.queryByText('Save')).toBeNull();
  });
});

it('lets a screen reader look up a word from the whole sentence', async () => {
  await renderSentences(app, [SPRING_SENTENCE]);
  fireEvent(screen.getByLabelText(SPRING_SENTENCE), 'accessibilityTap');
  await pressButton('spring');

  expect(await findHeadword('spring')).toBeOnTheScreen();
});
