import {Portal, PortalProvider} from '@gorhom/portal';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useState,
} from 'react';
import {BackHandler, View} from 'react-native';

import {useTheme} from '../theme';

const OverlayCountContext = createContext<Dispatch<SetStateAction<number>>>(
  () => {
    throw new Error('Overlay requires an OverlayHost ancestor');
  },
);

/** Renders every open Overlay above `children`, which it hides from screen readers meanwhile. */
export function OverlayHost({children}: PropsWithChildren) {
  const {tw} = useTheme();
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <PortalProvider>
        <View
          aria-hidden={overlayCount > 0}
          collapsable={false}
          style={tw`flex-1`}
        >
          {children}
        </View>
      </PortalProvider>
    </OverlayCountContext>
  );
}

/**
 * A full-screen modal layer. Android's back button and VoiceOver's escape
 * gesture call `onRequestClose`. `children` receive the context of the
 * OverlayHost, not that of the screen that renders the Overlay.
 */
export function Overlay({
  onRequestClose,
  children,
}: PropsWithChildren<{onRequestClose(): void}>) {
  const {tw} = useTheme();
  // The portal host renders by position. Without a key, a new Overlay would inherit the state of the one that it replaces.
  const key = useId();
  const setOverlayCount = use(OverlayCountContext);
  const handleBackPress = useEffectEvent(() => {
    onRequestClose();
    return true;
  });

  useEffect(() => {
    setOverlayCount(count => count + 1);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => {
      setOverlayCount(count => count - 1);
      subscription.remove();
    };
  }, [setOverlayCount]);

  return (
    <Portal>
      <View
        key={key}
        role="dialog"
        aria-modal
        style={tw`absolute inset-0 overflow-hidden`}
        onAccessibilityEscape={onRequestClose}
      >
        {children}
      </View>
    </Portal>
  );
}
