import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {RoundTextButton} from '@ui/components';
import {ChoiceSheet} from '@ui/overlays';
import {formatRate, PLAYBACK_RATES} from '@core/audio';
import {usePlaybackRate} from '@core/services';

export function SpeedButton() {
  const {t} = useTranslation('playback');
  const {rate, selectRate} = usePlaybackRate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <RoundTextButton
        testID="speed-button"
        text={formatRate(rate)}
        label={t('currentSpeed', {rate})}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          title={t('speed')}
          values={PLAYBACK_RATES}
          selectedValue={rate}
          getLabel={formatRate}
          onSelect={selectRate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
