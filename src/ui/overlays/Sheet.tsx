import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useRef,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {RoundButton, Text} from '../components';
import {useTheme} from '../theme';
import {Overlay} from './Overlay';

const ANIMATION = {duration: 200};
const BACKDROP_OPACITY = {light: 0.15, dark: 0.3};
const TOP_MARGIN = 24;

/** Slides the Sheet out, calls its `onClose` and then calls `onClosed`. */
type CloseSheet = (onClosed?: () => void) => void;

const CloseSheetContext = createContext<CloseSheet>(() => {
  throw new Error('useCloseSheet requires a Sheet ancestor');
});

export function useCloseSheet(): CloseSheet {
  return use(CloseSheetContext);
}

function Backdrop(props: BottomSheetBackdropProps) {
  const {colorScheme} = useTheme();
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel={t('dismiss')}
      accessibilityHint=""
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={BACKDROP_OPACITY[colorScheme]}
      // The backdrop's own `close` never reports its end if the screen resizes meanwhile.
      onPress={() => closeSheet()}
    />
  );
}

function Handle() {
  const {tw} = useTheme();
  return (
    <View style={tw`my-2.5 h-1 w-10 self-center rounded-full bg-divider`} />
  );
}

interface Props {
  title?: string;
  /** Shown above the Sheet's top edge. It moves with the Sheet and receives no touches. */
  accessory?: ReactNode;
  /** Called after the Sheet has slid out. The parent then unmounts it. */
  onClose(): void;
}

/** A bottom sheet that opens when it mounts, fits its content and scrolls if it is too tall. */
export function Sheet({
  title,
  accessory,
  onClose,
  children,
}: PropsWithChildren<Props>) {
  const {tw} = useTheme();
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const onClosedRef = useRef<() => void>(undefined);
  const hasOpenedRef = useRef(false);
  const animatedPosition = useSharedValue(0);
  // From -1 (closed) to 0 (open).
  const animatedIndex = useSharedValue(-1);
  const accessoryStyle = useAnimatedStyle(() => ({
    opacity: animatedIndex.value + 1,
    transform: [{translateY: animatedPosition.value}],
  }));

  function finishClosing(): void {
    onClose();
    onClosedRef.current?.();
  }

  const closeSheet: CloseSheet = onClosed => {
    onClosedRef.current = onClosed;
    if (hasOpenedRef.current) {
      sheetRef.current?.forceClose();
    } else {
      // Before the first frame, `forceClose` cancels the opening and never calls `onClose`.
      finishClosing();
    }
  };

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Overlay onRequestClose={() => closeSheet()}>
      <CloseSheetContext value={closeSheet}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          enablePanDownToClose
          animationConfigs={ANIMATION}
          animatedIndex={animatedIndex}
          animatedPosition={animatedPosition}
          topInset={insets.top + TOP_MARGIN}
          backdropComponent={Backdrop}
          handleComponent={Handle}
          backgroundStyle={tw`rounded-t-xl rounded-b-none bg-surface`}
          onChange={() => {
            hasOpenedRef.current = true;
          }}
          onClose={finishClosing}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              style={[
                tw`gap-3 px-5 pb-3`,
                {
                  marginBottom: insets.bottom,
                  marginLeft: insets.left,
                  marginRight: insets.right,
                },
              ]}
            >
              {title !== undefined && (
                <View style={tw`-mr-2 flex-row items-center gap-2`}>
                  <Text
                    role="heading"
                    variant="heading"
                    numberOfLines={2}
                    style={tw`flex-1`}
                  >
                    {title}
                  </Text>
                  <RoundButton
                    icon={X}
                    label={t('close')}
                    onPress={() => closeSheet()}
                  />
                </View>
              )}
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
        {accessory && (
          <Animated.View
            pointerEvents="none"
            style={[
              tw`absolute bottom-full`,
              {left: insets.left, right: insets.right},
              accessoryStyle,
            ]}
          >
            {accessory}
          </Animated.View>
        )}
      </CloseSheetContext>
    </Overlay>
  );
}
