import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Globe from 'lucide-react-native/icons/globe';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wifi from 'lucide-react-native/icons/wifi';
import {useTranslation} from 'react-i18next';

import {ActionTag, Tag} from '@ui/components';
import type {SourceSummary} from '@core/corpus';

import {formatFileSize} from '../logic/formatFileSize';
import {
  useFileStatus,
  useIsWaitingForWifi,
  useTransferActions,
  useTransferProgress,
} from '../logic/useSourceFile';
import {ProgressMark} from './ProgressMark';

const NAMED_DOWNLOAD_ERRORS = [
  'diskFull',
  'fileTooLarge',
  'linkExpired',
] as const;

interface Props {
  source: SourceSummary;
}

function TransferProgress({source, label}: Props & {label: string}) {
  const {t} = useTranslation('sourceFile');
  const progress = useTransferProgress(source.id);
  const {cancelTransfer} = useTransferActions(source.id);
  return (
    <ProgressMark
      label={label}
      progress={progress}
      cancelLabel={t('cancelTransfer')}
      onCancel={cancelTransfer}
    />
  );
}

function WaitingUpload({source}: Props) {
  const {t} = useTranslation('sourceFile');
  const {allowMobileData} = useTransferActions(source.id);
  return useIsWaitingForWifi(source) ? (
    <ActionTag
      icon={Wifi}
      label={t('status.waitingForWifi')}
      actionLabel={t('useMobileData')}
      onPress={allowMobileData}
    />
  ) : (
    <Tag icon={Smartphone} label={t('status.uploadWaiting')} />
  );
}

function StoppedUpload({source}: Props) {
  const {t} = useTranslation(['sourceFile', 'common']);
  const {retryUpload} = useTransferActions(source.id);
  const {transferError} = source;
  const isCancelled = transferError === 'cancelled';
  const cause =
    isCancelled || transferError === 'storageLimit' ? transferError : 'failed';
  return (
    <ActionTag
      tone={isCancelled ? 'neutral' : 'coral'}
      icon={CloudOff}
      label={t(`uploadStopped.${cause}`)}
      actionLabel={t(isCancelled ? 'upload' : 'common:retry')}
      onPress={retryUpload}
    />
  );
}

function StoppedDownload({source}: Props) {
  const {t} = useTranslation(['sourceFile', 'common']);
  const {downloadFile} = useTransferActions(source.id);
  const cause = NAMED_DOWNLOAD_ERRORS.find(
    error => error === source.transferError,
  );
  return (
    <ActionTag
      tone="coral"
      icon={CircleAlert}
      label={t(`status.${cause ?? 'downloadFailed'}`)}
      actionLabel={t('common:retry')}
      onPress={downloadFile}
    />
  );
}

/** The state of a Source's file, for a wrapping row of tags. */
export function FileMark({source}: Props) {
  const {t} = useTranslation('sourceFile');
  const status = useFileStatus(source);
  const {downloadFile} = useTransferActions(source.id);
  switch (status) {
    case 'uploading':
    case 'downloading':
      return <TransferProgress source={source} label={t(`status.${status}`)} />;
    case 'uploadStopped':
      return <StoppedUpload source={source} />;
    case 'downloadFailed':
      return <StoppedDownload source={source} />;
    case 'uploadWaiting':
      return <WaitingUpload source={source} />;
    case 'linked':
      return (
        <ActionTag
          icon={Globe}
          label={t('status.linked')}
          actionLabel={t('download')}
          onPress={downloadFile}
        />
      );
    case 'streamOnly':
      return <Tag icon={Globe} label={t('status.streamOnly')} />;
    case 'remote':
      return (
        <Tag
          icon={Cloud}
          label={t('status.remote', {
            size: formatFileSize(source.file?.size ?? 0),
          })}
        />
      );
    case 'onOtherDevice':
      return <Tag icon={Smartphone} label={t('status.onOtherDevice')} />;
    case 'missing':
      return (
        <Tag tone="coral" icon={CircleAlert} label={t('status.missing')} />
      );
    default:
      return <Tag tone="accent" icon={Check} label={t('status.cached')} />;
  }
}
