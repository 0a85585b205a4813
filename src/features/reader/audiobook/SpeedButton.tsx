import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text, Touchable} from '@ui/components';
import {ChoiceSheet} from '@ui/overlays';
import {useTheme} from '@ui/theme';
import {useServices, useSetting} from '@core/services';

const RATES = [0.5, 0.75, 1, 1.25, 1.5, 2];

function formatRate(rate: number): string {
  return `${rate}×`;
}

export function SpeedButton() {
  const {tw} = useTheme();
  const {t} = useTranslation('playback');
  const {playback, settings} = useServices();
  const rate = useSetting('playbackRate');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {mutate: selectRate} = useMutation({
    mutationFn(playbackRate: number) {
      playback.setRate(playbackRate);
      return settings.update({playbackRate});
    },
  });

  return (
    <>
      <Touchable
        accessibilityRole="button"
        testID="speed-button"
        aria-label={t('currentSpeed', {rate})}
        style={tw`size-12 p-0.5`}
        onPress={() => setIsSheetOpen(true)}
      >
        <View
          style={tw`flex-1 items-center justify-center rounded-full bg-surface-muted`}
        >
          <Text
            variant="captionStrong"
            color="text-secondary"
            maxFontSizeMultiplier={1}
          >
            {formatRate(rate)}
          </Text>
        </View>
      </Touchable>
      {isSheetOpen && (
        <ChoiceSheet
          title={t('speed')}
          values={RATES}
          selectedValue={rate}
          getLabel={formatRate}
          onSelect={selectRate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
