import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

// Only iOS sends the "will" events, which let a layout change with the keyboard's animation.
const VISIBILITY_BY_EVENT = {
  keyboardWillShow: true,
  keyboardDidShow: true,
  keyboardWillHide: false,
  keyboardDidHide: false,
};

export function useIsKeyboardVisible() {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = Object.entries(VISIBILITY_BY_EVENT).map(([eventName, visibility]) =>
      Keyboard.addListener(eventName, () => setIsVisible(visibility)),
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}
