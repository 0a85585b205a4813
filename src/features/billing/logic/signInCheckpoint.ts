import {
  NavigationContainerRefContext,
  type NavigationState,
  useFocusEffect,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import {use, useEffect, useEffectEvent} from 'react';

import type {PaywallReason} from '@core/billing';
import {useRequireMembership} from '@core/services';

// Signing in replaces the account and unmounts every screen. This module
// carries a guest's screens and interrupted input across that.

interface Checkpoint {
  /** The stack below the Paywall. */
  routes: NavigationState['routes'];
  reason: PaywallReason;
  /** The input of the action that the last of `routes` was running. */
  input: unknown;
}

const inputsByRouteKey = new Map<string | undefined, unknown>();
let checkpoint: Checkpoint | null = null;

function clearCheckpoint(): void {
  checkpoint = null;
}

/** Returns a function that goes from the Paywall to sign-in. */
export function useSignInFromPaywall(reason: PaywallReason): () => void {
  const navigation = useNavigation();
  // The guest may come back without signing in.
  useFocusEffect(clearCheckpoint);
  return () => {
    const routes = navigation.getState()?.routes.slice(0, -1) ?? [];
    const input = inputsByRouteKey.get(routes.at(-1)?.key);
    checkpoint ??= {routes, reason, input};
    navigation.navigate('SignIn');
  };
}

/** Reopens the screens of a guest who has signed in from the Paywall. */
export function useRestoreCheckpoint(): void {
  const container = use(NavigationContainerRefContext);
  const requireMembership = useRequireMembership();
  useEffect(() => {
    const unsubscribe = container?.addListener('state', () => {
      const state = container.getRootState();
      // A new account has these routes only after the level question.
      if (!state?.routeNames.includes('Paywall')) {
        return;
      }
      unsubscribe?.();
      if (!checkpoint) {
        return;
      }
      const {routes, reason, input} = checkpoint;
      container.reset({...state, routes, index: routes.length - 1});
      // With an input, the screen repeats its action, which opens the Paywall.
      if (input === undefined) {
        clearCheckpoint();
        void requireMembership(reason);
      }
    });
    return unsubscribe;
  }, [container, requireMembership]);
}

/**
 * Returns a function that records the input of an action that may open the Paywall.
 * If a guest signs in from there, the reopened screen gets the input in `onResume`.
 */
export function useResumeAfterSignIn<Input>(
  onResume: (input: Input) => void,
): (input: Input) => void {
  const {key} = useRoute();
  const resumeAction = useEffectEvent(onResume);
  useEffect(() => {
    if (checkpoint?.routes.at(-1)?.key === key) {
      const input = checkpoint.input as Input;
      clearCheckpoint();
      resumeAction(input);
    }
    return () => {
      inputsByRouteKey.delete(key);
    };
  }, [key]);
  return input => inputsByRouteKey.set(key, input);
}
