import {ActivityIndicator} from 'react-native';

import {type ColorName, useTheme} from '../theme';
import {Icon, type IconComponent} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

const VARIANTS = {
  primary: {classes: 'bg-primary', color: 'on-primary'},
  secondary: {classes: 'bg-surface-muted', color: 'primary'},
  outline: {classes: 'bg-surface border-2 border-primary', color: 'primary'},
  danger: {classes: 'bg-danger', color: 'on-danger'},
  text: {classes: 'min-h-12 px-3', color: 'primary'},
} satisfies Record<string, {classes: string; color: ColorName}>;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled,
  style,
  ...props
}: Props) {
  const {tw, colors} = useTheme();
  const {classes, color} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        tw`min-h-13 flex-row items-center justify-center gap-2 rounded-full px-5 py-2 ${classes}`,
        style,
      ]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} />
      )}
      <Text
        variant={variant === 'text' ? 'label' : 'subheading'}
        color={color}
        style={tw`shrink text-center`}
      >
        {label}
      </Text>
    </Touchable>
  );
}
