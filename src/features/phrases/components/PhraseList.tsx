import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  type Dispatch,
  memo,
  type ReactElement,
  type SetStateAction,
  useEffect,
  useRef,
  useState,
} from 'react';
import {Keyboard} from 'react-native';

import {ListGroupItem, useBottomPadding} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {Phrase, PhraseListItem} from '@core/corpus';
import {usePullToSync} from '@core/services';

import {useDeletePhrase} from '../logic/useDeletePhrase';
import type {Selection} from '../logic/useSelection';
import {PhraseRow} from './PhraseRow';
import {SwipeToDelete} from './SwipeToDelete';

interface ItemProps {
  phrase: PhraseListItem;
  isFirst: boolean;
  isLast: boolean;
  isSwiped: boolean;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  setSwipedId: Dispatch<SetStateAction<string | null>>;
  onToggle(phraseId: string): void;
  onDelete(phrase: Phrase): void;
}

function Item({
  phrase,
  isSwiped,
  isSelected,
  setSwipedId,
  onToggle,
  onDelete,
  ...position
}: ItemProps) {
  const navigation = useNavigation();
  const closeRow = () => setSwipedId(id => (id === phrase.id ? null : id));
  const openDetail = () => {
    setSwipedId(null);
    Keyboard.dismiss();
    navigation.navigate('WordDetail', {phraseId: phrase.id});
  };
  return (
    <ListGroupItem {...position}>
      <SwipeToDelete
        isEnabled={isSelected === undefined}
        isOpen={isSwiped}
        onOpenChange={isOpen => (isOpen ? setSwipedId(phrase.id) : closeRow())}
        onDelete={() => onDelete(phrase)}
      >
        <PhraseRow
          phrase={phrase}
          isSelected={isSelected}
          onPress={isSwiped ? undefined : openDetail}
          onToggle={isSwiped ? undefined : () => onToggle(phrase.id)}
          onDelete={() => onDelete(phrase)}
        />
      </SwipeToDelete>
    </ListGroupItem>
  );
}

const MemoizedItem = memo(Item);

interface Props {
  phrases: PhraseListItem[];
  /** The list returns to its top when this changes. */
  resetKey: string;
  header: ReactElement;
  selection: Selection;
  onEndReached(): void;
}

export function PhraseList({
  phrases,
  resetKey,
  header,
  selection,
  onEndReached,
}: Props) {
  const {tw} = useTheme();
  const isSelecting = selection.phraseIds !== null;
  const tabBarPadding = useBottomPadding();
  const paddingBottom = isSelecting ? 0 : tabBarPadding;
  const pullToSync = usePullToSync();
  const deletePhrase = useDeletePhrase();
  const listRef = useRef<FlashListRef<PhraseListItem>>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);

  useScrollToTop(listRef);
  useEffect(() => {
    setSwipedId(null);
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [resetKey]);

  return (
    <FlashList
      {...pullToSync}
      ref={listRef}
      testID="phrase-list"
      data={phrases}
      keyExtractor={phrase => phrase.id}
      renderItem={({item, index}) => (
        <MemoizedItem
          phrase={item}
          isFirst={index === 0}
          isLast={index === phrases.length - 1}
          isSwiped={!isSelecting && item.id === swipedId}
          isSelected={selection.phraseIds?.has(item.id)}
          setSwipedId={setSwipedId}
          onToggle={selection.togglePhrase}
          onDelete={deletePhrase}
        />
      )}
      ListHeaderComponent={header}
      // Anchoring would scroll a restored or newly saved first row out of view.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[tw`px-4`, {paddingBottom}]}
      onScrollBeginDrag={() => setSwipedId(null)}
      onEndReachedThreshold={1.5}
      onEndReached={onEndReached}
    />
  );
}
