import {type ReactNode, type Ref, useState} from 'react';
import {
  type StyleProp,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import {useTheme} from '../theme';
import {ErrorText} from './ErrorText';
import {Icon, type IconComponent} from './Icon';
import {Text} from './Text';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Uses `label` as the placeholder instead of showing it above the field. */
  isLabelHidden?: boolean;
  icon?: IconComponent;
  accessory?: ReactNode;
  errorMessage?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

export function Input({
  label,
  isLabelHidden = false,
  icon,
  accessory,
  errorMessage,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const {tw, colors, colorScheme} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[tw`gap-1.5`, containerStyle]}>
      {!isLabelHidden && (
        <Text variant="captionStrong" color="text-secondary" style={tw`px-1`}>
          {label}
        </Text>
      )}
      <View
        style={tw.style(
          'min-h-13 shrink grow flex-row items-center gap-2.5 rounded-md border border-text-muted bg-surface pl-4',
          isFocused && 'border-primary',
          Boolean(errorMessage) && 'border-coral-text',
        )}
      >
        {icon && (
          <Icon icon={icon} color={isFocused ? 'primary' : 'text-muted'} />
        )}
        <TextInput
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors['text-muted']}
          selectionColor={colors.accent}
          cursorColor={colors.primary}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={1.8}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          style={[
            tw`min-w-0 flex-1 self-stretch py-3 pl-0 pr-4 text-[16px] text-text`,
            style,
          ]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {accessory}
      </View>
      <ErrorText message={errorMessage} />
    </View>
  );
}
