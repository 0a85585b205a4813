import {Text as NativeText, type TextProps} from 'react-native';

import {type ColorName, useTheme} from '../theme';

// The weight on `font-display` makes the system's fallback for Chinese bold too.
const VARIANTS = {
  title: {classes: 'font-display font-semibold text-title', maxScale: 1.3},
  heading: {classes: 'font-display font-semibold text-heading', maxScale: 1.5},
  subheading: {
    classes: 'font-display font-semibold text-subheading',
    maxScale: 1.8,
  },
  body: {classes: 'text-body', maxScale: 2},
  label: {classes: 'text-body font-bold', maxScale: 1.8},
  caption: {classes: 'text-caption', maxScale: 2},
  captionStrong: {classes: 'text-caption font-bold', maxScale: 1.8},
  tag: {classes: 'text-tag font-bold', maxScale: 1.5},
  study: {classes: 'font-study text-study', maxScale: 2},
  studyStrong: {classes: 'font-study-strong text-study', maxScale: 2},
  studyLarge: {classes: 'font-study text-study-large', maxScale: 1.6},
};

export type TextVariant = keyof typeof VARIANTS;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: Props) {
  const {tw} = useTheme();
  const {classes, maxScale} = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[tw`${classes} text-${color}`, style]}
      {...props}
    />
  );
}
