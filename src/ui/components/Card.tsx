import type {ReactNode} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';

import {useTheme} from '../theme';

interface CardProps {
  children: ReactNode;
  /** Lays out the card in its parent. */
  style?: StyleProp<ViewStyle>;
  /** Styles the outlined surface that holds `children`. */
  contentStyle?: StyleProp<ViewStyle>;
}

/** An outlined surface on a hard shadow. */
export function Card({children, style, contentStyle}: CardProps) {
  const {tw} = useTheme();
  return (
    <View style={[tw`pb-1`, style]}>
      <View
        style={tw`absolute inset-x-0 bottom-0 top-1 rounded-lg bg-outline`}
      />
      <View
        style={[
          tw`shrink grow overflow-hidden rounded-lg border-2 border-outline bg-surface p-4`,
          contentStyle,
        ]}
      >
        {children}
      </View>
    </View>
  );
}

/** A Card that moves onto its shadow while it is pressed. */
export function PressableCard({
  children,
  style,
  contentStyle,
  ...props
}: CardProps & Omit<PressableProps, keyof CardProps>) {
  const {tw} = useTheme();
  return (
    <Pressable role="button" style={style} {...props}>
      {({pressed}) => (
        <Card
          style={tw`grow`}
          contentStyle={[contentStyle, pressed && tw`translate-y-1`]}
        >
          {children}
        </Card>
      )}
    </Pressable>
  );
}
