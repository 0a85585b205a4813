import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Film from 'lucide-react-native/icons/film';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, EmptyState, IconBadge} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {SourceSummary} from '@core/corpus';

import {
  canRequestConversion,
  getConversionStatus,
} from '../logic/conversionStatus';
import {useTransferActions} from '../logic/useSourceFile';
import {ConversionMark} from './ConversionMark';
import {FileMark} from './FileMark';

export function UnplayableFile({source}: {source: SourceSummary}) {
  const {tw} = useTheme();
  const {t} = useTranslation(['sourceFile', 'common']);
  const {requestConversion} = useTransferActions(source.id);
  const status = getConversionStatus(source);
  const hasFailed = !['none', 'requested', 'running'].includes(status);
  return (
    <EmptyState
      illustration={
        <IconBadge
          icon={hasFailed ? CircleAlert : Film}
          tone={hasFailed ? 'coral' : 'accent'}
          size="large"
        />
      }
      title={t(`conversion.${status}.title`)}
      message={t(`conversion.${status}.message`)}
    >
      {canRequestConversion(source) && (
        <Button
          label={t(hasFailed ? 'common:retry' : 'convert')}
          onPress={requestConversion}
        />
      )}
      <View style={tw`flex-row justify-center`}>
        {status === 'running' && <ConversionMark source={source} />}
        {status === 'requested' && !source.isFileUploaded && (
          <FileMark source={source} />
        )}
      </View>
    </EmptyState>
  );
}
