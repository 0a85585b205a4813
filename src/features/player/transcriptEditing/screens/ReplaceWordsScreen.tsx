import {FlashList} from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';

import {
  Button,
  ListGroupItem,
  Notice,
  QueryFallback,
  Screen,
  ScreenFooter,
  StackHeader,
  useBottomPadding,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {ScreenProps} from '@core/navigation';

import {ReplacementFields} from '../components/ReplacementFields';
import {ReplacementRow} from '../components/ReplacementRow';
import {StateMessage} from '../components/StateMessage';
import {useWordReplacement} from '../logic/useWordReplacement';

export function ReplaceWordsScreen({route}: ScreenProps<'ReplaceWords'>) {
  const {tw} = useTheme();
  const {t} = useTranslation('transcript', {keyPrefix: 'replace'});
  const {
    input,
    updateInput,
    preview,
    isPreviewCurrent,
    replacing,
    undoing,
    lastResult,
  } = useWordReplacement(route.params.sourceId);
  const {changes = [], matchCount = 0, skippedCount = 0} = preview.data ?? {};
  const paddingBottom = useBottomPadding();

  const header = (
    <View style={tw`gap-3 pb-3 pt-2`}>
      {lastResult && (
        <Notice
          icon={CircleCheck}
          tone="accent"
          message={t('done', {count: lastResult.matchCount})}
          action={{label: t('undo'), onPress: () => undoing.mutate(lastResult)}}
        />
      )}
      <ReplacementFields
        input={input}
        sentenceCount={changes.length}
        onChange={updateInput}
      />
      {skippedCount > 0 && (
        <Notice icon={Info} message={t('skipped', {count: skippedCount})} />
      )}
    </View>
  );
  const emptyState = preview.data ? (
    <StateMessage
      state={input.searchText.trim() ? 'noMatch' : 'noSearchText'}
    />
  ) : (
    <QueryFallback query={preview} />
  );

  return (
    <Screen testID="replace-words-screen">
      <StackHeader title={t('title')} />
      <FlashList
        data={changes}
        keyExtractor={change => change.sentence.id}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // New results must not scroll the fields out of view.
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={tw.style('px-4', {paddingBottom})}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        renderItem={({item, index}) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={index === changes.length - 1}
          >
            <ReplacementRow change={item} />
          </ListGroupItem>
        )}
      />
      {matchCount > 0 && (
        <ScreenFooter>
          <Button
            testID="replace-words-button"
            label={t(input.replacementText.trim() ? 'submit' : 'delete', {
              count: matchCount,
            })}
            disabled={!isPreviewCurrent}
            isLoading={replacing.isPending}
            onPress={() => {
              Keyboard.dismiss();
              replacing.mutate();
            }}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
