import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {useTheme} from '../theme';

/** Most reads finish within this time, and a spinner would only flicker. */
const SPINNER_DELAY_MS = 250;

export function LoadingState() {
  const {tw, colors} = useTheme();
  const {t} = useTranslation();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={tw`min-h-24 grow items-center justify-center`}>
      {isSpinnerVisible && (
        <ActivityIndicator
          aria-label={t('loading')}
          size="large"
          color={colors.primary}
        />
      )}
    </View>
  );
}
