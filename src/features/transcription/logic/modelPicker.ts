import {createStore} from 'zustand/vanilla';

import {listSources, type SourceSummary} from '@core/corpus';
import type {Database} from '@core/db';
import {canTranscribe} from '@core/transcription';

/** It is outside of any screen, because the picker outlives the Import screen. */
export const modelPickerStore = createStore<{sources: SourceSummary[]}>(() => ({
  sources: [],
}));

export function openModelPicker(source: SourceSummary): void {
  modelPickerStore.setState({sources: [source]});
}

export function closeModelPicker(): void {
  modelPickerStore.setState({sources: []});
}

/** Opens the picker for the media without subtitles that was imported since `startedAt`. */
export async function offerTranscription(
  database: Database,
  startedAt: number,
): Promise<void> {
  const sources = (await listSources(database, {sortMode: 'added'})).filter(
    source =>
      source.createdAt >= startedAt &&
      source.status === 'ready' &&
      source.sentenceCount === 0 &&
      // A conversion may bring embedded subtitles.
      source.conversion === null &&
      canTranscribe(source),
  );
  if (sources.length > 0) {
    modelPickerStore.setState({sources: sources.reverse()});
  }
}
