import type {TranscriptionModel} from '@phrasetrail/corpus';
import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {formatFileSize} from '@features/sourceFile';
import {IconBadge, SelectionMark, Tag, Text, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';
import {MINUTE_MS} from '@core/scheduler';
import {useServices} from '@core/services';
import {SPEECH_MODEL_BYTES} from '@core/transcription';

import {useAllowance} from '../logic/useAllowance';

const BADGES = {
  local: {icon: Smartphone, tone: 'accent'},
  cloud: {icon: Cloud, tone: 'coral'},
} as const;

interface Selection {
  selectedModel: TranscriptionModel;
  onSelect(model: TranscriptionModel): void;
}

/** `children` are the tags that say what the model costs. */
function ModelOption({
  model,
  selectedModel,
  onSelect,
  children,
}: PropsWithChildren<Selection & {model: TranscriptionModel}>) {
  const {tw} = useTheme();
  const {t} = useTranslation('transcription');
  const isSelected = model === selectedModel;
  return (
    <Touchable
      testID={`model-option-${model}`}
      role="radio"
      aria-checked={isSelected}
      style={tw`gap-2 rounded-lg border-2 p-3.5 ${isSelected ? 'border-primary' : 'border-divider'}`}
      onPress={() => onSelect(model)}
    >
      <View style={tw`flex-row items-center gap-2.5`}>
        <IconBadge {...BADGES[model]} />
        <Text variant="subheading" style={tw`flex-1`}>
          {t(`${model}.title`)}
        </Text>
        <SelectionMark isSelected={isSelected} />
      </View>
      <Text variant="caption" color="text-secondary">
        {t(`${model}.description`)}
      </Text>
      <View style={tw`flex-row flex-wrap gap-2`}>{children}</View>
    </Touchable>
  );
}

function LocalCost() {
  const {t} = useTranslation('transcription');
  const isDownloaded = useStore(
    useServices().speechModel.store,
    ({status}) => status === 'ready',
  );
  const size = formatFileSize(SPEECH_MODEL_BYTES);
  return (
    <>
      <Tag tone="accent" label={t('local.cost')} />
      <Tag label={t(isDownloaded ? 'local.ready' : 'local.download', {size})} />
    </>
  );
}

function CloudCost({durationMs}: {durationMs: number}) {
  const {t} = useTranslation('transcription');
  const allowance = useAllowance();
  if (!allowance) {
    return <Tag tone="yellow" label={t('cloud.needsSignIn')} />;
  }
  if (allowance.remainingMs === Infinity) {
    return <Tag tone="yellow" label={t('cloud.unlimited')} />;
  }
  const isExceeded = durationMs > allowance.remainingMs;
  return (
    <>
      <Tag
        tone="yellow"
        label={t('cloud.remaining', {minutes: allowance.remainingMinutes})}
      />
      {durationMs > 0 && (
        <Tag
          tone={isExceeded ? 'coral' : 'neutral'}
          label={t(isExceeded ? 'cloud.exceeded' : 'cloud.cost', {
            minutes: Math.ceil(durationMs / MINUTE_MS),
          })}
        />
      )}
    </>
  );
}

/** `durationMs` is the length of the audio, or 0 if it is unknown. */
export function ModelOptions({
  durationMs = 0,
  ...selection
}: Selection & {durationMs?: number}) {
  const {tw} = useTheme();
  return (
    <View role="radiogroup" style={tw`gap-3`}>
      <ModelOption model="local" {...selection}>
        <LocalCost />
      </ModelOption>
      <ModelOption model="cloud" {...selection}>
        <CloudCost durationMs={durationMs} />
      </ModelOption>
    </View>
  );
}
