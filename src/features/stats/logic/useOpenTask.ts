import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';

import type {DailyTask} from '@core/activity';
import {
  countPhrases,
  countSources,
  getContinueReading,
  listSources,
} from '@core/corpus';
import {useOpenSource} from '@core/navigation';
import {useAccount} from '@core/services';

/** Returns a function that opens the screen on which the learner can advance a task. */
export function useOpenTask(): (task: DailyTask) => void {
  const navigation = useNavigation();
  const openSource = useOpenSource();
  const {database} = useAccount();

  async function openMaterial(): Promise<void> {
    const source = (await getContinueReading(database))?.source;
    if (source) {
      openSource(source.type, {sourceId: source.id});
    } else if ((await countSources(database)) > 0) {
      navigation.navigate('Tabs', {screen: 'Library'});
    } else {
      navigation.navigate('Import', {folderId: null});
    }
  }

  async function openSuggestions(): Promise<void> {
    for (const {id} of await listSources(database, {sortMode: 'lastOpened'})) {
      if (
        (await countPhrases(database, {sourceId: id, state: 'suggested'})) > 0
      ) {
        return navigation.navigate('SourceDetail', {sourceId: id});
      }
    }
    await openMaterial();
  }

  async function openTask({
    name,
    doneCount,
    targetCount,
  }: DailyTask): Promise<void> {
    if (name === 'study') {
      await openMaterial();
    } else if (name === 'save' || targetCount === 0) {
      await openSuggestions();
    } else if (doneCount < targetCount) {
      navigation.navigate('ReviewSession');
    } else {
      navigation.navigate('Stats');
    }
  }

  return useMutation({mutationFn: openTask}).mutate;
}
