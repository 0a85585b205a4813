import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text, Touchable} from '@ui/components';
import {getColors, useTheme} from '@ui/theme';
import {READING_THEMES, type ReadingTheme} from '@core/settings';

interface Props {
  selectedTheme: ReadingTheme;
  onSelect(theme: ReadingTheme): void;
}

export function ThemeSwatches({selectedTheme, onSelect}: Props) {
  const {tw, colorScheme} = useTheme();
  const {t} = useTranslation('reader', {keyPrefix: 'textSettings'});
  return (
    <View role="radiogroup" aria-label={t('theme')} style={tw`flex-row gap-2`}>
      {READING_THEMES.map(theme => (
        <Touchable
          key={theme}
          role="radio"
          aria-label={t(`themes.${theme}`)}
          aria-checked={theme === selectedTheme}
          style={[
            tw`flex-1 items-center rounded-md border-2 py-2`,
            theme === selectedTheme ? tw`border-primary` : tw`border-divider`,
            {backgroundColor: getColors(colorScheme, theme).background},
          ]}
          onPress={() => onSelect(theme)}
        >
          <Text variant="studyLarge" maxFontSizeMultiplier={1}>
            Aa
          </Text>
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.1}>
            {t(`themes.${theme}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
