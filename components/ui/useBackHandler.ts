import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled`, Android's back action calls `onBack` and does not leave the screen. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      // A screen stays mounted, and subscribed, under the screens pushed onto it.
      if (!navigation.isFocused()) return false;
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, navigation]);
}
