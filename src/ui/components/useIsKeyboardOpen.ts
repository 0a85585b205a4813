import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

export function useIsKeyboardOpen(): boolean {
  const [isOpen, setIsOpen] = useState(() => Keyboard.isVisible());

  useEffect(() => {
    // Android sends only the "did" events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', () => setIsOpen(true)),
      Keyboard.addListener('keyboardDidShow', () => setIsOpen(true)),
      Keyboard.addListener('keyboardWillHide', () => setIsOpen(false)),
      Keyboard.addListener('keyboardDidHide', () => setIsOpen(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return isOpen;
}
