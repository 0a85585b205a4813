import {useNavigation, useRoute} from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Captions from 'lucide-react-native/icons/captions';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Info from 'lucide-react-native/icons/info';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import Quote from 'lucide-react-native/icons/quote';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {useTransferActions} from '@features/sourceFile';
import {openModelPicker} from '@features/transcription';
import {MenuSheet} from '@ui/overlays';
import {isMediaSource, type SourceSummary} from '@core/corpus';
import {getFileStatus} from '@core/sourceFiles';
import {canTranscribe} from '@core/transcription';

import {useSourceNavigation} from '../logic/sourceActions';

export type SourceAction = 'rename' | 'move' | 'removeFile' | 'delete';

interface Props {
  source: SourceSummary;
  /** Called for an action that has its own sheet or dialog. */
  onSelect(action: SourceAction): void;
  onClose(): void;
}

export function SourceMenu({source, onSelect, onClose}: Props) {
  const {t} = useTranslation([
    'library',
    'common',
    'review',
    'sourceFile',
    'transcription',
  ]);
  const navigation = useNavigation();
  const isInDetail = useRoute().name === 'SourceDetail';
  const {openDetail, openPhrases} = useSourceNavigation(source);
  const {downloadFile} = useTransferActions(source.id);
  const isDownloadable = ['remote', 'linked'].includes(
    getFileStatus(source, false),
  );
  const items = [
    isDownloadable && {
      label: t('source.download'),
      icon: CloudDownload,
      onPress: downloadFile,
    },
    !isInDetail && {
      label: t('source.viewDetail'),
      icon: Info,
      onPress: openDetail,
    },
    {label: t('source.viewPhrases'), icon: Quote, onPress: openPhrases},
    source.phraseCount > 0 && {
      label: t('review:scope.start.source'),
      icon: Layers,
      onPress: () =>
        navigation.navigate('ReviewSession', {
          scope: {kind: 'source', id: source.id},
        }),
    },
    canTranscribe(source) && {
      label: t(
        source.sentenceCount > 0
          ? 'transcription:transcribeAgain'
          : 'transcription:transcribe',
      ),
      icon: AudioLines,
      onPress: () => openModelPicker(source),
    },
    isMediaSource(source) && {
      label: t(
        source.sentenceCount > 0
          ? 'source.replaceSubtitles'
          : 'source.addSubtitles',
      ),
      icon: Captions,
      onPress: () => navigation.navigate('Subtitles', {sourceId: source.id}),
    },
    {
      label: t('source.rename'),
      icon: Pencil,
      onPress: () => onSelect('rename'),
    },
    {
      label: t('source.move'),
      icon: FolderInput,
      onPress: () => onSelect('move'),
    },
    source.cacheState === 'cached' && {
      label: t('sourceFile:removal.action'),
      icon: CircleMinus,
      onPress: () => onSelect('removeFile'),
    },
    {
      label: t('common:delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => onSelect('delete'),
    },
  ];
  return (
    <MenuSheet
      title={source.title}
      items={items.filter(item => item !== false)}
      onClose={onClose}
    />
  );
}
