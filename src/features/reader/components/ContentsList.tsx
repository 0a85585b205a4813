import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';

import {
  ListGroupItem,
  Tag,
  Text,
  Touchable,
  useBottomPadding,
} from '@ui/components';
import {useTheme} from '@ui/theme';

/** How many entries are visible above the current one when the list opens. */
const LEADING_ENTRY_COUNT = 3;
const INDENT_WIDTH = 18;
const MAX_INDENT_DEPTH = 4;

interface ContentsEntry {
  title: string | null;
  depth?: number;
}

interface Props<Entry> {
  entries: Entry[];
  currentEntry: Entry | undefined;
  formatLocation(entry: Entry): string;
  onSelect(entry: Entry): void;
}

export function ContentsList<Entry extends ContentsEntry>({
  entries,
  currentEntry,
  formatLocation,
  onSelect,
}: Props<Entry>) {
  const {tw} = useTheme();
  const {t} = useTranslation('reader');
  const paddingBottom = useBottomPadding();
  const currentIndex = entries.findIndex(entry => entry === currentEntry);
  const isNested = entries.some(({depth}) => depth);

  return (
    <FlashList
      data={entries}
      initialScrollIndex={Math.max(currentIndex - LEADING_ENTRY_COUNT, 0)}
      contentContainerStyle={tw.style('px-4', {paddingBottom})}
      renderItem={({item, index}) => (
        <ListGroupItem
          isFirst={index === 0}
          isLast={index === entries.length - 1}
        >
          <Touchable
            role="button"
            style={tw`min-h-13 flex-row items-center gap-3 px-3.5 py-2.5`}
            onPress={() => onSelect(item)}
          >
            <Text
              variant={isNested && !item.depth ? 'label' : 'body'}
              color={index === currentIndex ? 'primary' : 'text'}
              numberOfLines={3}
              style={[
                tw`flex-1`,
                {
                  marginLeft:
                    Math.min(item.depth ?? 0, MAX_INDENT_DEPTH) * INDENT_WIDTH,
                },
              ]}
            >
              {item.title ?? t('contents.beginning')}
            </Text>
            {index === currentIndex ? (
              <Tag tone="accent" label={t('contents.current')} />
            ) : (
              <Text variant="caption" color="text-muted">
                {formatLocation(item)}
              </Text>
            )}
          </Touchable>
        </ListGroupItem>
      )}
    />
  );
}
