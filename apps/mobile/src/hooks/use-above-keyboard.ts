import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

interface AboveKeyboard {
  scrollRef: RefObject<ScrollView | null>;
  lastFieldProps: { onFocus(): void; onBlur(): void };
}

/** Lets the page shrink for the keyboard before it is scrolled. */
const SETTLE = 100;

/** Keeps a page's last field in view once the keyboard has taken its room. */
export function useAboveKeyboard(): AboveKeyboard {
  const scrollRef = useRef<ScrollView>(null);
  const hasFocus = useRef(false);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (hasFocus.current)
        setTimeout(() => scrollRef.current?.scrollToEnd({ animated: false }), SETTLE);
    });
    return () => subscription.remove();
  }, []);
  return {
    scrollRef,
    lastFieldProps: {
      onFocus: () => (hasFocus.current = true),
      onBlur: () => (hasFocus.current = false),
    },
  };
}
