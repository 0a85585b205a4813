import {Keyboard} from 'react-native';

const MIN_KEYBOARD_HEIGHT = 150;

type KeyboardListener = Parameters<typeof Keyboard.addListener>[1];

/** Reports a keyboard while the viewport is lower than it was when a field gained the focus. */
export function installKeyboardEvents() {
  const subscriptions = new Set<{
    eventName: string;
    listener: KeyboardListener;
  }>();
  let sizeAtFocus = {width: innerWidth, height: innerHeight};
  let isVisible = false;

  window.addEventListener('focusin', () => {
    if (!isVisible) {
      sizeAtFocus = {width: innerWidth, height: innerHeight};
    }
  });
  window.addEventListener('resize', () => {
    const height = sizeAtFocus.height - innerHeight;
    const wasVisible = isVisible;
    isVisible =
      innerWidth === sizeAtFocus.width &&
      height >= MIN_KEYBOARD_HEIGHT &&
      Boolean(document.activeElement?.matches('input, textarea'));
    if (isVisible === wasVisible) {
      return;
    }
    const endCoordinates = {
      screenX: 0,
      screenY: innerHeight,
      width: innerWidth,
      height,
    };
    [...subscriptions]
      .filter(
        ({eventName}) =>
          eventName === (isVisible ? 'keyboardDidShow' : 'keyboardDidHide'),
      )
      .forEach(({listener}) =>
        listener({duration: 0, easing: 'keyboard', endCoordinates}),
      );
  });

  Object.assign(Keyboard, {
    isVisible: () => isVisible,
    addListener(eventName: string, listener: KeyboardListener) {
      const subscription = {eventName, listener};
      subscriptions.add(subscription);
      return {remove: () => subscriptions.delete(subscription)};
    },
  });
}
