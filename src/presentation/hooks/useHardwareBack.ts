import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the screen is focused and `onBack` is set, Android's back button calls it instead. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isEnabled = useIsFocused() && onBack !== undefined && Platform.OS === 'android';
  // The latest listener runs first, so subscribing on each render would take over from an open sheet.
  const handleBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
