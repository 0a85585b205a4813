import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';

import {
  Button,
  EmptyState,
  ErrorNotice,
  IconBadge,
  TaskProgress,
} from '@ui/components';
import type {FileSource} from '@core/corpus';

import {formatFileSize} from '../logic/formatFileSize';
import {getImportErrorMessage} from '../logic/importError';
import {
  useFileStatus,
  useReimport,
  useTransferActions,
  useTransferProgress,
} from '../logic/useSourceFile';
import {SourceCover} from './SourceCover';

const BADGES = {
  missing: {icon: FileX, tone: 'coral'},
  onOtherDevice: {icon: Smartphone, tone: 'accent'},
  network: {icon: WifiOff, tone: 'yellow'},
  diskFull: {icon: HardDrive, tone: 'coral'},
  failed: {icon: CircleAlert, tone: 'coral'},
} as const;

interface Props {
  source: FileSource;
}

function LargeCover({source}: Props) {
  return (
    <SourceCover
      source={source}
      width={132}
      fallback={<IconBadge icon={CloudDownload} tone="accent" size="large" />}
    />
  );
}

function DownloadingFile({source}: Props) {
  const {t} = useTranslation(['sourceFile', 'common']);
  const progress = useTransferProgress(source.id);
  const {cancelTransfer} = useTransferActions(source.id);
  const {size} = source.file;
  return (
    <EmptyState
      illustration={<LargeCover source={source} />}
      title={t('gate.downloading.title')}
      message={t('gate.downloading.message')}
    >
      <TaskProgress
        progress={progress}
        label={t('status.downloading')}
        detail={
          progress < 1
            ? `${formatFileSize(progress * size)} / ${formatFileSize(size)}`
            : t('gate.verifying')
        }
      />
      <Button
        variant="secondary"
        label={t('common:cancel')}
        onPress={cancelTransfer}
      />
    </EmptyState>
  );
}

function FailedDownload({source}: Props) {
  const {t} = useTranslation(['sourceFile', 'common']);
  const {downloadFile} = useTransferActions(source.id);
  const {transferError} = source;
  const cause =
    transferError === 'network' || transferError === 'diskFull'
      ? transferError
      : 'failed';
  return (
    <EmptyState
      illustration={<IconBadge {...BADGES[cause]} size="large" />}
      title={t(`gate.${cause}.title`)}
      message={t(`gate.${cause}.message`, {
        size: formatFileSize(source.file.size),
      })}
    >
      <Button
        label={t('common:retry')}
        icon={RotateCw}
        onPress={downloadFile}
      />
    </EmptyState>
  );
}

function RemoteFile({source}: Props) {
  const {t} = useTranslation('sourceFile');
  const {downloadFile} = useTransferActions(source.id);
  return (
    <EmptyState
      illustration={<LargeCover source={source} />}
      title={t('gate.remote.title')}
      message={t('gate.remote.message')}
    >
      <Button
        label={t('downloadWithSize', {size: formatFileSize(source.file.size)})}
        icon={CloudDownload}
        onPress={downloadFile}
      />
    </EmptyState>
  );
}

function UnavailableFile({
  source,
  status,
}: Props & {status: 'missing' | 'onOtherDevice'}) {
  const {t} = useTranslation(['sourceFile', 'common']);
  const {t: translateImport} = useTranslation('import');
  const {reimportFile, cancelReimport, error, isPending} = useReimport(source);
  return (
    <EmptyState
      illustration={<IconBadge {...BADGES[status]} size="large" />}
      title={t(`gate.${status}.title`)}
      message={t(`gate.${status}.message`, {fileName: source.file.name})}
    >
      <ErrorNotice
        message={
          error ? getImportErrorMessage(translateImport, error) : undefined
        }
      />
      <Button
        label={t('reimport')}
        icon={FolderOpen}
        isLoading={isPending}
        onPress={reimportFile}
      />
      {isPending && (
        <Button
          variant="secondary"
          label={t('common:cancel')}
          onPress={cancelReimport}
        />
      )}
    </EmptyState>
  );
}

export function AbsentFile({source}: Props) {
  const status = useFileStatus(source);
  switch (status) {
    case 'downloading':
      return <DownloadingFile source={source} />;
    case 'downloadFailed':
      return <FailedDownload source={source} />;
    case 'missing':
    case 'onOtherDevice':
      return <UnavailableFile source={source} status={status} />;
    default:
      return <RemoteFile source={source} />;
  }
}
