import type {ReactNode} from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

/** The shape of a `forwardRef` component, which react-native-web's are. */
interface TextComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleTextStyle(props: TextProps, fontScale: number) {
  if (props.allowFontScaling === false) {
    return props.style;
  }
  // A `maxFontSizeMultiplier` of 0 means no limit.
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const {fontSize, lineHeight} = StyleSheet.flatten([props.style]);
  return [
    props.style,
    fontSize !== undefined && {fontSize: fontSize * scale},
    lineHeight !== undefined && {lineHeight: lineHeight * scale},
  ];
}

/** Simulates the phone's text size setting, which react-native-web fixes at 1. */
export function simulateFontScale(fontScale: number) {
  function setWindowFontScale() {
    Dimensions.get('window').fontScale = fontScale;
  }
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);

  for (const component of [Text, TextInput] as unknown as TextComponent[]) {
    const {render} = component;
    component.render = (props, ref) =>
      render({...props, style: scaleTextStyle(props, fontScale)}, ref);
  }
}
