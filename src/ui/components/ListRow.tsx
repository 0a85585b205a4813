import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {type Tone, useTheme} from '../theme';
import {Icon, type IconComponent} from './Icon';
import {IconBadge} from './IconBadge';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'testID'
> {
  label: string;
  description?: string;
  value?: string;
  icon?: IconComponent;
  tone?: Tone;
  isDestructive?: boolean;
  /** Replaces the chevron of a pressable row. Pass null for no accessory. */
  accessory?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  label,
  description,
  value,
  icon,
  isDestructive = false,
  tone = isDestructive ? 'coral' : 'neutral',
  onPress,
  accessory = onPress && <Icon icon={ChevronRight} color="text-muted" />,
  ...props
}: ListRowProps) {
  const {tw} = useTheme();
  const style = tw`min-h-13 flex-row items-center gap-3 px-3.5 py-2.5`;
  const valueText = value !== undefined && (
    <Text variant="caption" color="text-muted" style={tw`shrink`}>
      {value}
    </Text>
  );
  const content = (
    <>
      {icon && <IconBadge icon={icon} tone={tone} />}
      <View style={tw`flex-1`}>
        <View
          style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}
        >
          <Text
            color={isDestructive ? 'coral-text' : 'text'}
            style={tw`shrink`}
          >
            {label}
          </Text>
          {description === undefined && valueText}
        </View>
        {description !== undefined && (
          <Text variant="caption" color="text-muted">
            {description}
          </Text>
        )}
      </View>
      {description !== undefined && valueText}
      {accessory}
    </>
  );
  return onPress ? (
    <Touchable style={style} onPress={() => onPress()} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={style} {...props}>
      {content}
    </View>
  );
}
