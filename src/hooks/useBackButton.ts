import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

import {useServices} from '../context/ServicesContext';

/** While `isEnabled` and the screen is focused, Android's back button calls only `onPress`. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const {backButton} = useServices();
  const isActive = useIsFocused() && isEnabled;
  const handlePress = useEffectEvent(onPress);

  useEffect(
    () => (isActive ? backButton.intercept(() => handlePress()) : undefined),
    [backButton, isActive],
  );
}
