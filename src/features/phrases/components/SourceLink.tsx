import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon, SOURCE_TYPE_ICONS, Tag, Text, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';
import {formatTimestamp} from '@core/audio';
import {useOpenSource} from '@core/navigation';

import {truncateEnd} from '../logic/excerpt';
import type {ContextItem} from '../logic/useContexts';

/** Leaves room for the chapter after a long title. */
const MAX_PART_LENGTH = 40;

function Caption({parts}: {parts: (string | null)[]}) {
  const {tw} = useTheme();
  const shortParts = [...new Set(parts)].flatMap(part =>
    part ? [truncateEnd(part, MAX_PART_LENGTH)] : [],
  );
  return (
    <Text variant="caption" color="text-muted" style={tw`flex-1`}>
      {shortParts.join(' · ')}
    </Text>
  );
}

/** Names the Source of `context`, and opens it at that Sentence if it is on this device. */
export function SourceLink({context}: {context: ContextItem}) {
  const {tw} = useTheme();
  const {t} = useTranslation(['phrases', 'pdf']);
  const openSource = useOpenSource();
  const rowStyle = tw`min-h-12 flex-row items-center gap-1.5 py-2`;

  if ('isSourceDeleted' in context) {
    const note = t(
      context.isSourceDeleted ? 'detail.sourceDeleted' : 'detail.savedContext',
    );
    return (
      <View style={rowStyle}>
        <Icon icon={Bookmark} size={16} color="text-muted" />
        <Caption parts={[context.sourceTitle, note]} />
      </View>
    );
  }
  const {sourceId, sourceType, sentenceId, phraseId, page, timeMs} = context;
  const location = page === null ? context.sectionTitle : t('pdf:page', {page});
  return (
    <Touchable
      role="button"
      testID="occurrence-link"
      accessibilityHint={t('detail.jumpHint')}
      style={rowStyle}
      onPress={() => openSource(sourceType, {sourceId, sentenceId, phraseId})}
    >
      <Icon icon={SOURCE_TYPE_ICONS[sourceType]} size={16} color="primary" />
      <Caption
        parts={[
          context.sourceTitle,
          timeMs === null ? location : formatTimestamp(timeMs),
        ]}
      />
      {context.isCardContext && (
        <Tag tone="accent" label={t('detail.firstMet')} />
      )}
      <Icon icon={ChevronRight} size={18} color="text-secondary" />
    </Touchable>
  );
}
