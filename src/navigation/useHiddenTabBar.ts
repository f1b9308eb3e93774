import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

export const HIDDEN_TAB_BAR_STYLE = { display: 'none' } as const;

/** Hides the tab bar on the calling tab screen while `isHidden`. */
export function useHiddenTabBar(isHidden: boolean): void {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    if (!isHidden) return;
    navigation.setOptions({ tabBarStyle: HIDDEN_TAB_BAR_STYLE });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [isHidden, navigation]);
}
