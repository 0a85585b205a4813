import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {useTheme} from '@ui/theme';
import {useSetting} from '@core/services';

import type {Appearance} from '../bridge';

const MAX_FONT_SCALE = 2;

export function useAppearance(): Appearance {
  const {t} = useTranslation('reader');
  const {colors, colorScheme} = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const fontSize = useSetting('readerFontSize') * fontScale;
  const lineHeight = useSetting('readerLineHeight');
  const isMotionReduced = useReducedMotion();
  return useMemo(
    () => ({
      fontSize,
      lineHeight,
      isDark: colorScheme === 'dark',
      isMotionReduced,
      colors: {
        background: colors.background,
        text: colors.text,
        translation: colors['text-muted'],
        divider: colors.divider,
        primary: colors.primary,
        saved: colors.highlight,
        highlight: colors.accent,
        // Selected text keeps its color, so light text needs the darker teal.
        selection: colorScheme === 'dark' ? colors.brand : colors.accent,
      },
      labels: {previousPage: t('previousPage'), nextPage: t('nextPage')},
    }),
    [fontSize, lineHeight, isMotionReduced, colors, colorScheme, t],
  );
}
