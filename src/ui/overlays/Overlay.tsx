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
import {SnackbarHost} from './Snackbar';

/** The keys of the open Overlays, from the bottom to the top. */
const OverlayKeysContext = createContext<string[]>([]);
const SetOverlayKeysContext = createContext<Dispatch<SetStateAction<string[]>>>(
  () => {
    throw new Error('Overlay requires an OverlayHost ancestor');
  },
);

/** Renders the Overlays and the snackbar above `children`, which an open Overlay hides from screen readers. */
export function OverlayHost({children}: PropsWithChildren) {
  const {tw} = useTheme();
  const [overlayKeys, setOverlayKeys] = useState<string[]>([]);
  return (
    <SetOverlayKeysContext value={setOverlayKeys}>
      <OverlayKeysContext value={overlayKeys}>
        <PortalProvider>
          <View
            aria-hidden={overlayKeys.length > 0}
            collapsable={false}
            style={tw`flex-1`}
          >
            {children}
          </View>
        </PortalProvider>
        {/* At the bottom it would cover a Sheet's actions. */}
        <SnackbarHost edge={overlayKeys.length > 0 ? 'top' : 'bottom'} />
      </OverlayKeysContext>
    </SetOverlayKeysContext>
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
  const setOverlayKeys = use(SetOverlayKeysContext);
  const isCovered = use(OverlayKeysContext).slice(0, -1).includes(key);
  const handleBackPress = useEffectEvent(() => {
    onRequestClose();
    return true;
  });

  useEffect(() => {
    setOverlayKeys(keys => [...keys, key]);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => {
      setOverlayKeys(keys => keys.filter(otherKey => otherKey !== key));
      subscription.remove();
    };
  }, [key, setOverlayKeys]);

  return (
    <Portal>
      <View
        key={key}
        role="dialog"
        aria-modal={!isCovered}
        aria-hidden={isCovered}
        style={tw`absolute inset-0 overflow-hidden`}
        onAccessibilityEscape={onRequestClose}
      >
        {children}
      </View>
    </Portal>
  );
}
