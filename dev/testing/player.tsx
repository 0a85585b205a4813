import {act, screen} from '@testing-library/react-native';

import {getSource, recordDownload} from '@core/corpus';

import {seedSource} from './corpus';
import {createTestApp, renderApp} from './renderApp';

/** Creates an app with a streamed episode. Sentence N lasts from 3N + 1 s to 3N + 3 s. */
export async function createEpisodeApp({sentenceCount = 5, ...fields} = {}) {
  const app = await createTestApp();
  const {source, sentences} = await seedSource(app.database, {
    type: 'podcast',
    mediaLink: {url: 'https://media.example/episode.mp3', isHls: false},
    sentences: Array.from({length: sentenceCount}, (_, index) => ({
      text: `Ferry ${index} has left.`,
      translation: `${index} 号渡轮开走了。`,
      startMs: index * 3000 + 1000,
      endMs: index * 3000 + 3000,
    })),
    ...fields,
  });
  return {...app, source, sentences};
}

/** Its host served other bytes for the second download. */
export async function createStaleEpisodeApp() {
  const app = await createEpisodeApp();
  for (const digit of ['a', 'b']) {
    const file = {name: 'episode.mp3', size: 1, sha256: digit.repeat(64)};
    await recordDownload(app.database, app.source.id, file);
  }
  return app;
}

export async function renderPlayer(app, sentenceId?: string) {
  const {navigate} = renderApp(app);
  await navigate('Player', {sourceId: app.source.id, sentenceId});
  await screen.findByTestId('player-screen');
  const {Video} = app.platform;
  return {
    Video,
    navigate,
    readSource: () => act(() => getSource(app.database, app.source.id)),
    /** Delivers progress events up to `targetMs`. */
    playUntil(targetMs: number) {
      const {positionMs} = app.services.playback.positionStore.getState();
      act(() => {
        for (let timeMs = positionMs + 100; timeMs <= targetMs; timeMs += 100) {
          Video.props.onProgress(timeMs);
        }
      });
    },
  };
}
