import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../components/Screen';
import { spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { ThemeProvider, useStyles } from '../../theme/ThemeProvider';
import { CameraProblem } from './CameraProblem';
import { LivePreview, type LivePreviewProps } from './LivePreview';
import { useZoomGestures } from './useZoomGestures';

interface Props extends LivePreviewProps {
  /** Pinned to the top. Like `toolbar`, it stays when the camera is unavailable. */
  header: ReactNode;
  toolbar: ReactNode;
  /** Shown under the viewfinder. */
  children: ReactNode;
}

/** The full-screen camera of Scan and of label capture. */
export function LabelCamera({ header, toolbar, children, ...previewProps }: Props) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { zoom, pinch, doubleTap } = useZoomGestures();
  const { controller } = previewProps;
  const { layout } = controller;
  const footer = (
    <View style={[styles.footer, { marginBottom: controller.bottomInset }]}>{toolbar}</View>
  );

  if (controller.problem) {
    return (
      <Screen>
        <View style={styles.header}>{header}</View>
        <ScrollView contentContainerStyle={styles.problem}>
          <CameraProblem controller={controller} />
        </ScrollView>
        {footer}
      </Screen>
    );
  }

  const viewfinderBottom = layout.viewfinderTop + layout.viewfinderSide;
  return (
    <ThemeProvider colorScheme="dark">
      {controller.isVisible && <StatusBar style="light" />}
      {/* On the whole screen, because one finger of a pinch is often over the guidance. */}
      <GestureDetector gesture={pinch}>
        <View style={styles.screen}>
          <LivePreview {...previewProps} zoom={zoom} doubleTap={doubleTap} />
          <View
            style={[
              styles.header,
              { marginTop: insets.top, height: viewfinderBottom - insets.top },
            ]}
          >
            {header}
          </View>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.guidance}>
            {children}
          </ScrollView>
          {footer}
        </View>
      </GestureDetector>
    </ThemeProvider>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.viewerBackground },
    header: {
      gap: spacing.list,
      paddingHorizontal: spacing.screen,
      paddingTop: 10,
      pointerEvents: 'box-none',
    },
    problem: { flexGrow: 1, paddingHorizontal: spacing.screen },
    guidance: {
      alignItems: 'center',
      gap: spacing.list,
      paddingHorizontal: spacing.screen,
      paddingTop: 16,
    },
    footer: { alignItems: 'center', gap: 14, paddingTop: 4, pointerEvents: 'box-none' },
  });
}
