import Trash from 'lucide-react-native/icons/trash';
import {type PropsWithChildren, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import {Icon, Text, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';

interface ActionProps {
  isOpen: boolean;
  translation: SharedValue<number>;
  /** Receives the width of the visible part of the action. */
  visibleWidth: SharedValue<number>;
  onPress(): void;
}

function DeleteAction({
  isOpen,
  translation,
  visibleWidth,
  onPress,
}: ActionProps) {
  const {tw} = useTheme();
  const {t} = useTranslation();
  useAnimatedReaction(
    () => Math.max(-translation.get(), 0),
    width => visibleWidth.set(width),
  );
  // Behind a closed row, the action would tint the group's rounded corners.
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: translation.get() < 0 ? 1 : 0,
  }));
  return (
    <Animated.View style={[tw`flex-row`, visibilityStyle]}>
      <Touchable
        role="button"
        aria-hidden={!isOpen}
        focusable={isOpen}
        style={tw`min-w-20 items-center justify-center gap-1 bg-danger px-3`}
        onPress={onPress}
      >
        <Icon icon={Trash} color="on-danger" />
        <Text variant="caption" color="on-danger">
          {t('delete')}
        </Text>
      </Touchable>
    </Animated.View>
  );
}

interface Props {
  isEnabled: boolean;
  isOpen: boolean;
  onOpenChange(isOpen: boolean): void;
  onDelete(): void;
}

/** A row that reveals Delete when it is swiped left. */
export function SwipeToDelete({
  isEnabled,
  isOpen,
  onOpenChange,
  onDelete,
  children,
}: PropsWithChildren<Props>) {
  const {tw} = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const actionWidth = useSharedValue(0);
  // The row narrows instead of sliding out, so that a short word stays readable.
  const contentStyle = useAnimatedStyle(() => ({
    paddingLeft: actionWidth.get(),
  }));

  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isOpen ? () => swipeable?.close() : undefined;
  }, [isOpen]);

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootLeft={false}
      overshootRight={false}
      renderRightActions={(_progress, translation, swipeable) => (
        <DeleteAction
          isOpen={isOpen}
          translation={translation}
          visibleWidth={actionWidth}
          onPress={() => {
            // The list recycles this row for another Phrase, which must not appear open.
            swipeable.reset();
            onOpenChange(false);
            onDelete();
          }}
        />
      )}
      onSwipeableOpenStartDrag={() => onOpenChange(true)}
      onSwipeableClose={() => onOpenChange(false)}
    >
      <Animated.View style={[tw`bg-surface`, contentStyle]}>
        {children}
      </Animated.View>
    </Swipeable>
  );
}
