import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radii } from '../../theme/metrics';
import { applyOpacity } from '../../theme/palette';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';

const SWEEP_TIMING = { duration: 1800, easing: Easing.inOut(Easing.quad) };
const MARGIN = 20;

interface Props {
  viewfinderSide: number;
}

/** Moves up and down the viewfinder on the UI thread. It is not drawn with Reduce Motion. */
export function SweepLine({ viewfinderSide }: Props) {
  const styles = useStyles(createStyles);
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const distance = viewfinderSide - 2 * MARGIN;
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * distance }],
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, SWEEP_TIMING), -1, true));
    return () => cancelAnimation(progress);
  }, [progress]);

  return isMotionReduced ? null : <Animated.View style={[styles.line, sweepStyle]} />;
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    line: {
      position: 'absolute',
      top: MARGIN - 4,
      left: MARGIN,
      right: MARGIN,
      height: 3,
      borderRadius: radii.pill,
      backgroundColor: colors.accent,
      boxShadow: `0 0 14px 2px ${applyOpacity(colors.accent, 0.6)}`,
    },
  });
}
