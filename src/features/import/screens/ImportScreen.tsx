import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Screen,
  ScreenScrollView,
  StackHeader,
  Text,
  TrailIllustration,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {ScreenProps} from '@core/navigation';
import type {FileKind} from '@core/platform';
import {useServices} from '@core/services';

import {FileError, FileProgress} from '../components/FileStatus';
import {FormatTile} from '../components/FormatTile';
import {ImportSteps} from '../components/ImportSteps';
import {IMPORT_FORMATS, type ImportFormat} from '../logic/importFormats';
import {useImportSource} from '../logic/useImportSource';

export function ImportScreen({navigation, route}: ScreenProps<'Import'>) {
  const {folderId} = route.params;
  const {tw} = useTheme();
  const {t} = useTranslation('import');
  const {filePicker} = useServices().platform;
  const {startImport, resetImport, isImporting, fileName, errorMessage} =
    useImportSource(folderId);
  const pickFile = useMutation({
    mutationFn: (fileKind: FileKind) => filePicker.pickFile(fileKind),
    meta: {isErrorHandled: true},
  });

  function openFormat({target}: ImportFormat) {
    resetImport();
    if ('screen' in target) {
      navigation.navigate(target.screen, {folderId});
    } else {
      pickFile.mutate(target.fileKind, {
        onSuccess: file => file && startImport({input: file}),
      });
    }
  }

  return (
    <Screen testID="import-screen">
      <StackHeader title={t('title')} backAction="close" />
      <ScreenScrollView>
        <View style={tw`flex-row flex-wrap gap-3`}>
          {IMPORT_FORMATS.map(format => (
            <FormatTile
              key={format.name}
              format={format}
              isDisabled={pickFile.isPending || isImporting}
              onPress={() => openFormat(format)}
            />
          ))}
        </View>
        {isImporting && (
          <FileProgress fileName={fileName} onCancel={resetImport} />
        )}
        {errorMessage !== undefined && (
          <FileError fileName={fileName} message={errorMessage} />
        )}
        {pickFile.isError && <FileError message={t('errors.picker')} />}
        <ImportSteps />
        <View style={tw`grow items-center justify-center gap-2`}>
          <TrailIllustration />
          <Text variant="caption" color="text-muted" style={tw`text-center`}>
            {t('offlineHint')}
          </Text>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
