import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Notice,
  Screen,
  ScreenScrollView,
  StackHeader,
  Text,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {ScreenProps} from '@core/navigation';

import {FileError, FileProgress} from '../components/FileStatus';
import {FormatTile} from '../components/FormatTile';
import {ImportSteps} from '../components/ImportSteps';
import {IMPORT_FORMATS, type ImportFormat} from '../logic/importFormats';
import {useImportFiles} from '../logic/useImportFiles';

export function ImportScreen({navigation, route}: ScreenProps<'Import'>) {
  const {folderId} = route.params;
  const {tw} = useTheme();
  const {t} = useTranslation('import');
  const {pickFiles, resetFiles, isBusy, currentFile, failures, importedCount} =
    useImportFiles(folderId);
  const hasStatus = currentFile !== null || failures.length > 0;

  function openFormat({target}: ImportFormat) {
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
        {failures.length > 0 && importedCount > 0 && (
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
              onPress={() => openFormat(format)}
            />
          ))}
        </View>
        <ImportSteps />
        <Text variant="caption" color="text-muted" style={tw`text-center`}>
          {t('offlineHint')}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
