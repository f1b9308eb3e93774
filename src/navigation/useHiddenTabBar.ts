import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

/** Hides the tab bar on the calling tab screen while `isHidden`. */
export function useHiddenTabBar(isHidden: boolean): void {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    if (!isHidden) return;
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [isHidden, navigation]);
}
