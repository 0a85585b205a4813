import Info from 'lucide-react-native/icons/info';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatFileSize} from '@features/sourceFile';
import {
  Button,
  Card,
  Notice,
  ScreenFooter,
  ScreenScrollView,
  Tag,
  Text,
  useAnnouncement,
} from '@ui/components';
import {SnackbarAnchor} from '@ui/overlays';
import {useTheme} from '@ui/theme';
import type {ExportedFile, ExportFormat} from '@core/export';

import {FormatThumbnail} from './FormatThumbnail';

const MAX_LISTED_CHARACTER_COUNT = 6;

interface Props {
  file: ExportedFile;
  format: ExportFormat;
  onShare(): void;
  onRestart(): void;
}

export function ExportResult({file, format, onShare, onRestart}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation(['export', 'phrases']);
  const {pageCount, missingCharacters} = file;
  const characters = missingCharacters
    .slice(0, MAX_LISTED_CHARACTER_COUNT)
    .join(' ');
  useAnnouncement(t('result.title'));
  return (
    <>
      <ScreenScrollView testID="export-result">
        <Card contentStyle={tw`items-center gap-3 py-8`}>
          <FormatThumbnail format={format} height={120} />
          <Text role="heading" variant="heading" style={tw`pt-2 text-center`}>
            {t('result.title')}
          </Text>
          <Text
            variant="caption"
            color="text-secondary"
            style={tw`text-center`}
          >
            {file.name}
          </Text>
          <View style={tw`flex-row flex-wrap justify-center gap-2`}>
            <Tag
              tone="accent"
              label={t('phrases:total', {count: file.entryCount})}
            />
            {pageCount !== null && (
              <Tag label={t('result.pages', {count: pageCount})} />
            )}
            <Tag label={formatFileSize(file.bytes.length)} />
          </View>
        </Card>
        <Notice
          tone="accent"
          icon={Lightbulb}
          message={t(`format.${format}.hint`)}
        />
        {characters !== '' && (
          <Notice
            icon={Info}
            message={t('result.missingCharacters', {characters})}
          />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <SnackbarAnchor style={tw`gap-1`}>
          <Button icon={Share} label={t('result.share')} onPress={onShare} />
          <Button
            variant="text"
            label={t('result.restart')}
            onPress={onRestart}
          />
        </SnackbarAnchor>
      </ScreenFooter>
    </>
  );
}
