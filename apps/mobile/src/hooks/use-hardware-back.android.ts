import { useEffect } from 'react';
import { BackHandler } from 'react-native';

export function useHardwareBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack?.();
      return onBack !== undefined;
    });
    return () => subscription.remove();
  }, [onBack]);
}
