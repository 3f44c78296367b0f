import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useStore } from 'react-redux';
import { selectIsPro } from '../store/selectors/session';

/**
 * Returns `openPaywall(params, onUnlocked)`. `onUnlocked` runs when the user comes back to this
 * screen with Pro, so that the action which opened Paywall continues.
 */
export function useProGate() {
  const navigation = useNavigation();
  const store = useStore();
  const onUnlockedRef = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const onUnlocked = onUnlockedRef.current;
      onUnlockedRef.current = null;
      if (selectIsPro(store.getState())) onUnlocked?.();
    }, [store]),
  );

  return (params, onUnlocked) => {
    onUnlockedRef.current = onUnlocked;
    navigation.navigate('Paywall', params);
  };
}
