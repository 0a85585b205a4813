import {truncateText} from '@phrasetrail/text';
import BookOpen from 'lucide-react-native/icons/book-open';
import BookX from 'lucide-react-native/icons/book-x';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon, Notice, Text, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';
import {useOpenSource} from '@core/navigation';

import {type SentenceLocation, useCardSource} from '../logic/queries';
import {hasClip} from '../logic/useClip';
import {ClipRow} from './ClipRow';

const MAX_VISIBLE_TITLE_LENGTH = 40;

interface Props {
  location: SentenceLocation;
  phraseId: string;
  /** The title at the time when the Card was saved. */
  savedTitle: string | null;
}

export function SourceLink({location, phraseId, savedTitle}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation(['review', 'pdf']);
  const openSource = useOpenSource();
  const {data} = useCardSource(location);
  const title = truncateText(
    data?.source?.title ?? savedTitle ?? '',
    MAX_VISIBLE_TITLE_LENGTH,
  );

  const page = data?.sentence?.page ?? null;

  function openSentence(): void {
    if (data?.source) {
      openSource(data.source.type, {...location, phraseId});
    }
  }

  if (data && !data.source) {
    return (
      <Notice
        tone="neutral"
        icon={BookX}
        message={t('source.deleted', {title})}
      />
    );
  }
  if (data && !data.sentence) {
    return (
      <Notice
        tone="neutral"
        icon={CloudDownload}
        message={t('source.downloading', {title})}
      />
    );
  }
  if (data?.source && data.sentence && hasClip(data.source, data.sentence)) {
    return (
      <ClipRow
        source={data.source}
        sentence={data.sentence}
        onOpenSource={openSentence}
      />
    );
  }
  return (
    <Touchable
      role="link"
      testID="source-link"
      style={tw`flex-row items-center gap-2.5 rounded-md bg-surface-muted p-2.5`}
      disabled={!data}
      onPress={openSentence}
    >
      <View
        style={tw`size-11 items-center justify-center rounded-full bg-primary`}
      >
        <Icon icon={BookOpen} color="on-primary" />
      </View>
      <View style={tw`flex-1`}>
        <Text variant="label" color="primary">
          {t('source.open')}
        </Text>
        <Text variant="caption" color="text-secondary" numberOfLines={1}>
          {page === null ? title : `${t('pdf:page', {page})} · ${title}`}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="primary" />
    </Touchable>
  );
}
