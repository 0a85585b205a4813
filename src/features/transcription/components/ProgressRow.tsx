import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {useTransferActions} from '@features/sourceFile';
import {ActionTag, ProgressBar, RoundButton, Tag, Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {SourceSummary} from '@core/corpus';

import {useCancelTranscription} from '../logic/mutations';
import {useTranscriptionProgress} from '../logic/useTranscriptionState';

/** A Library row leaves the label little width. */
const MAX_FONT_SCALE = 1.1;

function PhaseIndicator({source}: {source: SourceSummary}) {
  const {tw, colors} = useTheme();
  const {t} = useTranslation(['transcription', 'sourceFile']);
  const {phase, progress} = useTranscriptionProgress(source);
  const {allowMobileData} = useTransferActions(source.id);
  const label = t(`phase.${phase}`);
  if (phase === 'needsConnection') {
    return <Tag icon={WifiOff} label={label} />;
  }
  if (phase === 'waitingForWifi') {
    return (
      <ActionTag
        icon={Wifi}
        label={label}
        actionLabel={t('sourceFile:useMobileData')}
        onPress={allowMobileData}
      />
    );
  }
  if (progress === null) {
    return (
      <View style={tw`flex-1 flex-row items-center gap-2`}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text
          variant="caption"
          color="primary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={tw`flex-1`}
        >
          {label}
        </Text>
      </View>
    );
  }
  return (
    <>
      <ProgressBar progress={progress} label={label} style={tw`w-12 grow`} />
      <Text
        aria-hidden
        variant="caption"
        color="text-muted"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={tw`shrink`}
      >
        {label} {Math.round(progress * 100)}%
      </Text>
    </>
  );
}

export function ProgressRow({source}: {source: SourceSummary}) {
  const {tw} = useTheme();
  const {t} = useTranslation('transcription');
  const cancelTranscription = useCancelTranscription(source.id);
  return (
    <View
      testID="transcription-progress"
      style={tw`w-full flex-row items-center`}
    >
      <View style={tw`flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1`}>
        <PhaseIndicator source={source} />
      </View>
      <RoundButton
        icon={X}
        iconColor="text-muted"
        label={t('cancel')}
        style={tw`-my-3 -mr-2`}
        onPress={cancelTranscription}
      />
    </View>
  );
}
