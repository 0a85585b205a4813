import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {Image, useWindowDimensions, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {RoundButton} from '@ui/components';
import {useTheme} from '@ui/theme';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

interface Props {
  uri: string;
  description: string;
  onClose(): void;
}

/** Fills the screen with an image that a pinch or a double tap enlarges. */
export function ImageViewer({uri, description, onClose}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation(['reader', 'common']);
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function moveImage(changeX: number, changeY: number): void {
    'worklet';
    const overflow = (scale.get() - 1) / 2;
    offsetX.set(
      clamp(offsetX.get() + changeX, -width * overflow, width * overflow),
    );
    offsetY.set(
      clamp(offsetY.get() + changeY, -height * overflow, height * overflow),
    );
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({scaleChange}) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
      moveImage(0, 0);
    }),
    Gesture.Pan().onChange(({changeX, changeY}) => moveImage(changeX, changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => {
        scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
        offsetX.set(withTiming(0));
        offsetY.set(withTiming(0));
      }),
  );
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: offsetX.get()},
      {translateY: offsetY.get()},
      {scale: scale.get()},
    ],
  }));

  return (
    <View testID="image-viewer" style={tw`flex-1 bg-surface`}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={tw`flex-1`}>
          <Animated.View style={[tw`flex-1`, transformStyle]}>
            <Image
              accessible
              accessibilityIgnoresInvertColors
              aria-label={description || t('illustration')}
              source={{uri}}
              resizeMode="contain"
              // Android would otherwise decode a local file at the view's size.
              resizeMethod="scale"
              style={tw`size-full`}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <RoundButton
        icon={X}
        tone="neutral"
        label={t('common:close')}
        style={[tw`absolute m-2`, {top: insets.top, right: insets.right}]}
        onPress={onClose}
      />
    </View>
  );
}
