import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';

import {ActionTag, Tag} from '@ui/components';
import type {SourceSummary} from '@core/corpus';
import {useServices} from '@core/services';
import {isUnplayable} from '@core/sourceFiles';

import {
  canRequestConversion,
  getConversionStatus,
} from '../logic/conversionStatus';
import {useTransferActions} from '../logic/useSourceFile';
import {ProgressMark} from './ProgressMark';

/** The state of a file that is being converted or that this phone cannot play. */
export function ConversionMark({source}: {source: SourceSummary}) {
  const {t} = useTranslation(['sourceFile', 'common']);
  const {requestConversion, cancelConversion} = useTransferActions(source.id);
  const isUsable = !isUnplayable(useServices().platform, source);
  const {conversion} = source;
  const label = t(`conversion.${getConversionStatus(source)}.title`);
  if (conversion?.state === 'running') {
    return (
      <ProgressMark
        label={label}
        progress={conversion.progress}
        cancelLabel={t('cancelConversion')}
        onCancel={cancelConversion}
      />
    );
  }
  if (conversion?.state === 'requested') {
    return <Tag icon={Clock} label={label} />;
  }
  // The file plays as it is, so the learner can dismiss the failure.
  if (isUsable && !canRequestConversion(source)) {
    return (
      <ActionTag
        icon={CircleAlert}
        label={t('conversion.unknown.title')}
        actionLabel={t('dismiss')}
        onPress={cancelConversion}
      />
    );
  }
  return canRequestConversion(source) ? (
    <ActionTag
      tone="coral"
      icon={CircleAlert}
      label={label}
      actionLabel={t(conversion ? 'common:retry' : 'convert')}
      onPress={requestConversion}
    />
  ) : (
    <Tag tone="coral" icon={CircleAlert} label={label} />
  );
}
