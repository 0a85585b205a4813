import {View} from 'react-native';

import {useTheme} from '../theme';
import {Icon, type IconComponent} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  /** Shows `icon` alone. Screen readers still read `label`. */
  isLabelHidden?: boolean;
}

/** A filter or a choice. It is drawn 36 pt high in a 48 pt target. */
export function Pill({
  label,
  isSelected,
  icon,
  trailingIcon,
  isLabelHidden = false,
  style,
  ...props
}: Props) {
  const {tw} = useTheme();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={[tw`max-w-64 py-1.5`, style]}
      {...props}
    >
      <View
        style={tw.style(
          'min-h-9 min-w-12 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1',
          isSelected ? 'border-text bg-text' : 'border-outline bg-surface',
        )}
      >
        {icon && <Icon icon={icon} size={16} color={color} />}
        {!isLabelHidden && (
          <Text
            variant="captionStrong"
            color={color}
            numberOfLines={1}
            style={tw`shrink`}
          >
            {label}
          </Text>
        )}
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}
