import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { radii } from '../theme/metrics';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/ThemeProvider';
import { MAX_COMPACT_FONT_SCALE } from '../theme/typography';
import { FloatingBar } from './FloatingBar';
import type { TabRoutes } from './routes';
import { HIDDEN_TAB_BAR_STYLE } from './useHiddenTabBar';

const TAB_ICONS = { Boxes: 'cube', Scan: 'scan', Search: 'search', Settings: 'settings' } as const;
const CAPSULE_SPRING = { duration: 380, dampingRatio: 0.8 };

export function FloatingTabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const styles = useStyles(createStyles);
  const { index: selectedIndex, routes } = state;
  const tabWidthPercent = 100 / routes.length;
  const capsuleIndex = useDerivedValue(() => withSpring(selectedIndex, CAPSULE_SPRING));
  const capsuleStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${capsuleIndex.get() * 100}%` }],
  }));
  const selectedRoute = routes[selectedIndex];
  const isHidden = descriptors[selectedRoute.key].options.tabBarStyle === HIDDEN_TAB_BAR_STYLE;

  function handleTabPress(route: (typeof routes)[number]) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  if (isHidden) return null;
  return (
    <FloatingBar role="tablist" hasFade={selectedRoute.name !== 'Scan'}>
      <Animated.View style={[styles.capsule, { width: `${tabWidthPercent}%` }, capsuleStyle]} />
      {routes.map((route, routeIndex) => (
        <Tab
          key={route.key}
          name={route.name as keyof TabRoutes}
          isSelected={routeIndex === selectedIndex}
          onPress={() => handleTabPress(route)}
        />
      ))}
    </FloatingBar>
  );
}

interface TabProps {
  name: keyof TabRoutes;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ name, isSelected, onPress }: TabProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const color = isSelected ? 'accentText' : 'textMuted';
  const label = t(`common.tabs.${name}`);
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon
        name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        size={22}
        color={color}
      />
      <AppText
        variant="monoSmall"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

function createStyles({ tints }: Theme) {
  return StyleSheet.create({
    capsule: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: 0,
      borderRadius: radii.pill,
      borderWidth: 1,
      ...tints.accent,
    },
    tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
    // If pixel rounding leaves less than a fixed lineHeight, iOS shrinks fitted text to 4 pt.
    label: { lineHeight: undefined },
  });
}
