import Bookmark from 'lucide-react-native/icons/bookmark';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon, SelectionMark, Tag, Text, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';
import {
  getDisplayText,
  type PhraseListItem,
  selectDefinition,
} from '@core/corpus';
import {useSetting} from '@core/services';

import {FavoriteButton} from './FavoriteButton';

const EM_SPACE = '\u2003';

interface Props {
  phrase: PhraseListItem;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress?(): void;
  onToggle?(): void;
  onDelete(): void;
}

export function PhraseRow({
  phrase,
  isSelected,
  onPress,
  onToggle,
  onDelete,
}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation(['phrases', 'common']);
  const language = useSetting('explanationLang');
  const text = getDisplayText(phrase);
  const definition = selectDefinition(phrase, language).replaceAll(
    '\n',
    EM_SPACE,
  );
  const count = phrase.filteredOccurrenceCount;
  const isSnippet = phrase.kind === 'snippet';
  const isSaved = phrase.state === 'saved';
  const isSelecting = isSelected !== undefined;
  const labelParts = [
    text,
    definition,
    t('occurrenceCount', {count}),
    phrase.state !== 'suggested' && t(`filter.${phrase.state}`),
  ];

  return (
    <View
      testID="phrase-row"
      style={tw.style('flex-row items-center pr-0.5', {
        'bg-accent-soft': isSelected === true,
      })}
    >
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityActions={
          isSelecting ? [] : [{name: 'delete', label: t('common:delete')}]
        }
        style={tw.style(
          'min-h-17 flex-1 flex-row items-center gap-2 py-3 pl-3.5',
          isSelecting && 'pr-3',
        )}
        onAccessibilityAction={({nativeEvent}) => {
          if (nativeEvent.actionName === 'delete') {
            onDelete();
          }
        }}
        onPress={isSelecting ? onToggle : onPress}
        onLongPress={onToggle}
      >
        <View style={tw`flex-1 gap-0.5`}>
          <View style={tw`flex-row items-center gap-1.5`}>
            <Text
              testID="phrase-text"
              variant={isSnippet ? 'study' : 'subheading'}
              numberOfLines={isSnippet ? 3 : 2}
              style={tw.style('shrink', isSnippet && 'text-body')}
            >
              {text}
            </Text>
            {isSaved && !isSnippet && (
              <View testID="saved-mark">
                <Icon icon={Bookmark} size={13} color="primary" isFilled />
              </View>
            )}
          </View>
          {definition !== '' && (
            <Text
              color="text-secondary"
              numberOfLines={1}
              style={tw`text-[14px] leading-5`}
            >
              {definition}
            </Text>
          )}
        </View>
        {isSnippet && <Tag tone="yellow" label={t('detail.snippet')} />}
        {phrase.state === 'known' && (
          <Tag tone="accent" label={t('filter.known')} />
        )}
        {!isSnippet && count > 0 && (
          <Tag label={t('countTag', {value: count})} />
        )}
        {isSelecting && (
          <View style={tw`pl-1`}>
            <SelectionMark isSelected={isSelected} />
          </View>
        )}
      </Touchable>
      {!isSelecting && <FavoriteButton phrase={phrase} variant="row" />}
    </View>
  );
}
