import {useMutation} from '@tanstack/react-query';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  ListGroup,
  ListRow,
  QueryFallback,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  StackHeader,
} from '@ui/components';
import {Dialog, showSnackbar} from '@ui/overlays';
import type {ScreenProps} from '@core/navigation';
import {useAccount} from '@core/services';
import {undoWordList} from '@core/wordLists';

import {ResultCard, ResultReasons} from '../components/ResultDetails';
import {UndoProgress} from '../components/UndoProgress';
import {useWordLists} from '../logic/queries';

const NEXT_TABS = {saved: 'Review', known: 'Library'} as const;

export function WordListResultScreen({
  navigation,
  route,
}: ScreenProps<'WordListResult'>) {
  const {listId} = route.params;
  const {t} = useTranslation('wordLists');
  const {database} = useAccount();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [undoProgress, setUndoProgress] = useState(0);
  const query = useWordLists();
  const list = query.data?.find(({id}) => id === listId);
  const undoing = useMutation({
    mutationFn: () => undoWordList(database, listId, setUndoProgress),
    onSuccess: count =>
      showSnackbar({
        message: count > 0 ? t('undo.kept', {count}) : t('undo.done'),
      }),
  });

  function confirmUndo() {
    setIsDialogOpen(false);
    undoing.mutate(undefined, {onSettled: () => navigation.goBack()});
  }

  if (!undoing.isIdle) {
    return (
      <Screen testID="word-list-result-screen">
        <StackHeader title={t('result.title')} />
        <UndoProgress progress={undoProgress} />
      </Screen>
    );
  }
  return (
    <Screen testID="word-list-result-screen">
      <StackHeader title={t('result.title')} />
      {list ? (
        <>
          <ScreenScrollView>
            <ResultCard list={list} />
            <ResultReasons result={list.result} group="merged" />
            <ResultReasons result={list.result} group="skipped" />
            <ListGroup>
              <ListRow
                testID="undo-word-list-row"
                role="button"
                icon={Undo2}
                label={t('undo.action')}
                isDestructive
                accessory={null}
                onPress={() => setIsDialogOpen(true)}
              />
            </ListGroup>
          </ScreenScrollView>
          <ScreenFooter>
            <Button
              testID="word-list-done-button"
              label={t(`states.${list.state}.next`)}
              onPress={() =>
                navigation.popTo('Tabs', {screen: NEXT_TABS[list.state]})
              }
            />
          </ScreenFooter>
        </>
      ) : (
        <QueryFallback query={query} />
      )}
      {isDialogOpen && (
        <Dialog
          title={t('undo.title')}
          message={t('undo.message')}
          confirmLabel={t('undo.confirm')}
          isDestructive
          onConfirm={confirmUndo}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
