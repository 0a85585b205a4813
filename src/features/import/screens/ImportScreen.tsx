import BookA from 'lucide-react-native/icons/book-a';
import Captions from 'lucide-react-native/icons/captions';
import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  ListGroup,
  ListRow,
  Notice,
  Screen,
  ScreenScrollView,
  StackHeader,
  Text,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {ScreenProps} from '@core/navigation';
import {useSharedFiles} from '@core/services';

import {ConversionDialog} from '../components/ConversionDialog';
import {FileError, FileProgress} from '../components/FileStatus';
import {FormatTile} from '../components/FormatTile';
import {IMPORT_FORMATS, type ImportFormat} from '../logic/importFormats';
import {useImportFiles} from '../logic/useImportFiles';

export function ImportScreen({navigation, route}: ScreenProps<'Import'>) {
  const {folderId, filesHandle} = route.params;
  const incomingFiles = useSharedFiles(filesHandle);
  const {tw} = useTheme();
  const {t} = useTranslation(['import', 'billing']);
  const {
    pickFiles,
    startImport,
    resetFiles,
    isBusy,
    currentFile,
    conversionOffer,
    failures,
    importedCount,
    blockedCount,
    importBlockedFiles,
  } = useImportFiles(folderId);
  const isIncomplete = failures.length > 0 || blockedCount > 0;
  const hasStatus = currentFile !== null || isIncomplete;

  const importIncomingFiles = useEffectEvent(startImport);
  useEffect(() => {
    if (incomingFiles) {
      importIncomingFiles(incomingFiles);
      // A stack that is restored after sign-in must not import them again.
      navigation.setParams({filesHandle: undefined});
    }
  }, [incomingFiles, navigation]);

  function openTarget(target: ImportFormat['target']) {
    resetFiles();
    if ('screen' in target) {
      navigation.navigate(target.screen, {folderId});
    } else {
      pickFiles(target.fileKind);
    }
  }

  return (
    <Screen testID="import-screen">
      <StackHeader title={t('title')} backAction="close" />
      {/* A new key returns to the top, where the status appears. */}
      <ScreenScrollView key={String(hasStatus)}>
        {currentFile && <FileProgress {...currentFile} onCancel={resetFiles} />}
        {failures.map((failure, index) => (
          <FileError key={index} {...failure} />
        ))}
        {blockedCount > 0 && (
          <Notice
            icon={Lock}
            message={t('blockedFiles', {count: blockedCount})}
            action={{label: t('billing:upgrade'), onPress: importBlockedFiles}}
          />
        )}
        {isIncomplete && importedCount > 0 && (
          <Notice
            icon={Check}
            tone="accent"
            message={t('importedCount', {count: importedCount})}
          />
        )}
        <View style={tw`flex-row flex-wrap gap-3`}>
          {IMPORT_FORMATS.map(format => (
            <FormatTile
              key={format.name}
              format={format}
              isDisabled={isBusy}
              onPress={() => openTarget(format.target)}
            />
          ))}
        </View>
        <View
          aria-hidden={isBusy}
          style={[tw`gap-2`, isBusy && tw`pointer-events-none opacity-40`]}
        >
          <Text
            role="heading"
            variant="captionStrong"
            color="text-muted"
            style={tw`px-1`}
          >
            {t('more')}
          </Text>
          <ListGroup>
            <ListRow
              role="button"
              icon={Captions}
              label={t('formats.subtitles.title')}
              value={t('formats.subtitles.description')}
              onPress={() => navigation.navigate('ChooseMedia')}
            />
            <ListRow
              role="button"
              icon={TextAlignStart}
              label={t('formats.textFile.title')}
              value={t('formats.textFile.description')}
              onPress={() => openTarget({fileKind: 'text'})}
            />
            <ListRow
              role="button"
              icon={ListChecks}
              label={t('formats.wordList.title')}
              value={t('formats.wordList.description')}
              onPress={() => navigation.navigate('WordLists')}
            />
            <ListRow
              role="button"
              icon={BookA}
              label={t('formats.dictionary.title')}
              value={t('formats.dictionary.description')}
              onPress={() => navigation.navigate('Dictionaries')}
            />
          </ListGroup>
        </View>
        <Text variant="caption" color="text-muted" style={tw`text-center`}>
          {t('offlineHint')}
        </Text>
      </ScreenScrollView>
      {conversionOffer && <ConversionDialog {...conversionOffer} />}
    </Screen>
  );
}
