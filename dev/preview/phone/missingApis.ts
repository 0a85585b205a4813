import {Appearance, BackHandler, Linking, TextInput} from 'react-native';

import {installKeyboardEvents} from './keyboardEvents';

type AppearanceListener = Parameters<typeof Appearance.addChangeListener>[0];
type BackPressListener = Parameters<typeof BackHandler.addEventListener>[1];

function installColorSchemeOverride() {
  const listeners = new Set<AppearanceListener>();
  const getSystemColorScheme = Appearance.getColorScheme;
  let override: 'light' | 'dark' | null = null;

  function notifyListeners() {
    const colorScheme = Appearance.getColorScheme() ?? 'light';
    [...listeners].forEach(listener => listener({colorScheme}));
  }

  Appearance.addChangeListener(notifyListeners);
  Object.assign(Appearance, {
    getColorScheme: () => override ?? getSystemColorScheme(),
    setColorScheme(scheme: string) {
      override = scheme === 'light' || scheme === 'dark' ? scheme : null;
      queueMicrotask(notifyListeners);
    },
    addChangeListener(listener: AppearanceListener) {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    },
  });
}

/** The Escape key acts as Android's back button. */
function installBackHandler() {
  const listeners = new Set<BackPressListener>();
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  };
  window.addEventListener(
    'keydown',
    ({key, timeStamp}) => {
      if (key === 'Escape') {
        [...listeners]
          .reverse()
          .some(listener => listener({type: 'hardwareBackPress', timeStamp}));
      }
    },
    {capture: true},
  );
}

/** Adds the React Native APIs that the app uses and react-native-web lacks. */
export function installMissingApis() {
  installColorSchemeOverride();
  installBackHandler();
  installKeyboardEvents();
  Linking.openSettings = async () =>
    console.info(
      'A phone opens the settings of the app here. Use the site settings of the browser.',
    );
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
}
