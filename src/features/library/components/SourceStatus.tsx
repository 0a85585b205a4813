import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useStore} from 'zustand';

import {ConversionMark, FileMark} from '@features/sourceFile';
import {TranscriptionMark} from '@features/transcription';
import {
  ActionTag,
  Icon,
  ProgressBar,
  Tag,
  Text,
  Touchable,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import {isMediaSource, type SourceSummary} from '@core/corpus';
import {
  type ConnectionState,
  useAccount,
  useIsStorageFull,
  useRequireMembership,
  useServices,
} from '@core/services';
import {getFileStatus, isUnplayable} from '@core/sourceFiles';

import {getDisplayStatus} from '../logic/displayStatus';
import {useSourceNavigation} from '../logic/sourceActions';
import {SourceFailure} from './SourceFailure';

function PhraseCount({source}: {source: SourceSummary}) {
  const {tw} = useTheme();
  const {t} = useTranslation('library');
  const {openDetail} = useSourceNavigation(source);
  if (isMediaSource(source) && source.sentenceCount === 0) {
    return <Tag label={t('source.noSubtitles')} />;
  }
  if (source.phraseCount === 0) {
    const isScan = source.type === 'pdf' && source.sentenceCount === 0;
    return <Tag label={t(isScan ? 'source.scan' : 'source.noPhrases')} />;
  }
  return (
    <Touchable
      testID="phrase-count"
      role="button"
      hitSlop={12}
      style={tw`max-w-full flex-row items-center rounded-sm bg-yellow-soft py-1 pl-2 pr-1`}
      onPress={openDetail}
    >
      <Text variant="tag" color="yellow-text" style={tw`shrink`}>
        {t('source.phraseCount', {count: source.phraseCount})}
      </Text>
      <Icon icon={ChevronRight} size={14} color="yellow-text" />
    </Touchable>
  );
}

function RefusedMark({title}: {title: string}) {
  const {t} = useTranslation(['library', 'billing']);
  const requireMembership = useRequireMembership();
  const isStorageFull = useIsStorageFull();
  if (isStorageFull) {
    return <Tag tone="coral" icon={CloudOff} label={t('status.storageFull')} />;
  }
  return (
    <ActionTag
      tone="coral"
      icon={CloudOff}
      label={t('status.refused')}
      actionLabel={t('billing:upgrade')}
      onPress={() => requireMembership({kind: 'refusedSource', title})}
    />
  );
}

interface Props {
  source: SourceSummary;
  connection: ConnectionState;
}

export function SourceStatus({source, connection}: Props) {
  const {tw, colors} = useTheme();
  const {t} = useTranslation('library');
  const {progressStore} = useAccount().importer;
  const progress = useStore(
    progressStore,
    progressById => progressById[source.id],
  );
  const status = getDisplayStatus(source, connection, progress !== undefined);
  const isUsable = !isUnplayable(useServices().platform, source);
  const hasConversionMark = source.conversion !== null || !isUsable;
  const isFileMarkRedundant =
    source.type === 'text' ||
    (!isUsable && source.isFileUploaded) ||
    status === 'storing' ||
    (status === 'transcribing' && isUsable) ||
    (status === 'refused' &&
      source.cacheState === 'cached' &&
      !source.mediaLink) ||
    (status === 'failed' && getFileStatus(source, false) === 'cached');

  function renderContent() {
    switch (status) {
      case 'ready':
        return <PhraseCount source={source} />;
      case 'transcribing':
        return <TranscriptionMark source={source} />;
      case 'failed':
        return <SourceFailure source={source} />;
      case 'refused':
        return <RefusedMark title={source.title} />;
      case 'storing':
        return (
          <>
            <ProgressBar
              progress={progress ?? 0}
              label={t('status.storing')}
              style={tw`flex-1`}
            />
            <Text variant="caption" color="text-muted">
              {t('status.storing')} {Math.round((progress ?? 0) * 100)}%
            </Text>
          </>
        );
      case 'preparing':
      case 'extracting':
      case 'downloading':
        return (
          <View style={tw`max-w-full flex-row items-center gap-2`}>
            <ActivityIndicator aria-hidden color={colors.primary} />
            <Text variant="caption" color="primary" style={tw`shrink`}>
              {t(`status.${status}`)}
            </Text>
          </View>
        );
      default:
        return <Tag icon={Clock} label={t(`status.${status}`)} />;
    }
  }

  return (
    <View
      testID={`source-status-${status}`}
      style={tw`min-h-6 flex-row flex-wrap items-center gap-2`}
    >
      {isUsable && renderContent()}
      {hasConversionMark && <ConversionMark source={source} />}
      {source.areTimingsStale && (
        <Tag tone="coral" icon={Clock} label={t('source.staleTimings')} />
      )}
      {!isFileMarkRedundant && <FileMark source={source} />}
    </View>
  );
}
