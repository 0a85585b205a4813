import {useEffect} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {create} from 'zustand';

import {Text, Touchable} from '../components';
import {useAnnouncement} from '../components/useAnnouncement';
import {useTheme} from '../theme';
import {useAnchorHeight} from './SnackbarAnchor';

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 6000;
/** Clears a screen's footer. */
const MIN_BOTTOM_OFFSET = 84;
const ANCHOR_MARGIN = 20;
const TOP_OFFSET = 8;

interface Snackbar {
  message: string;
  action?: {label: string; onPress(): void};
  /** Called when the snackbar times out or is replaced, but not when its action is pressed. */
  onExpire?(): void;
}

const useCurrentSnackbar = create<Snackbar | null>(() => null);

function replaceSnackbar(snackbar: Snackbar | null): void {
  const previousSnackbar = useCurrentSnackbar.getState();
  useCurrentSnackbar.setState(snackbar, true);
  previousSnackbar?.onExpire?.();
}

/** Shows a short message, in place of the current one. */
export function showSnackbar(snackbar: Snackbar): void {
  replaceSnackbar(snackbar);
}

export function SnackbarHost({edge}: {edge: 'top' | 'bottom'}) {
  const {tw} = useTheme();
  const insets = useSafeAreaInsets();
  const snackbar = useCurrentSnackbar();
  const bottomOffset = Math.max(
    useAnchorHeight() + ANCHOR_MARGIN,
    MIN_BOTTOM_OFFSET,
  );
  useAnnouncement(snackbar?.message);

  useEffect(() => {
    if (!snackbar) {
      return;
    }
    const timer = setTimeout(
      () => replaceSnackbar(null),
      snackbar.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [snackbar]);

  // The host unmounts when the account changes, and the action belongs to the old account.
  useEffect(() => () => useCurrentSnackbar.setState(null, true), []);

  if (!snackbar) {
    return null;
  }
  const {message, action} = snackbar;
  return (
    <View
      testID="snackbar"
      pointerEvents={action ? 'box-none' : 'none'}
      style={[
        tw`absolute inset-x-4 items-center`,
        edge === 'top'
          ? {top: insets.top + TOP_OFFSET}
          : {bottom: insets.bottom + bottomOffset},
      ]}
    >
      <View
        role="status"
        style={tw`min-h-12 max-w-full flex-row items-center gap-4 rounded-md bg-text px-4`}
      >
        <Text color="background" numberOfLines={4} style={tw`shrink py-3`}>
          {message}
        </Text>
        {action && (
          <Touchable
            accessibilityRole="button"
            style={tw`min-h-12 min-w-12 items-center justify-center`}
            onPress={() => {
              useCurrentSnackbar.setState(null, true);
              action.onPress();
            }}
          >
            <Text variant="label" color="background" style={tw`underline`}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
