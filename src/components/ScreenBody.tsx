import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useBottomInset } from '../hooks/useBottomInset';
import { spacing } from '../theme/metrics';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/ThemeProvider';
import { FooterFade } from './FooterFade';

const FOOTER_PADDING = 10;
/** Space kept under the focused input for its error message. */
const FOCUSED_INPUT_MARGIN = 48;

interface Props {
  children: ReactNode;
  /** Actions pinned to the bottom edge, or above the keyboard while it is open. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Scrolling content with the screen margins. It keeps the focused input visible. */
export function ScreenBody({ children, footer, contentStyle }: Props) {
  const styles = useStyles(createStyles);
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: footer ? spacing.card : bottomInset },
          contentStyle,
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset - FOOTER_PADDING }}>
          <FooterFade />
          <View style={[styles.footer, { paddingBottom: bottomInset }]}>
            <View
              style={styles.actions}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    scrollView: { flex: 1 },
    content: {
      flexGrow: 1,
      gap: spacing.section,
      paddingHorizontal: spacing.screen,
      paddingTop: 6,
    },
    footer: {
      paddingHorizontal: spacing.screen,
      paddingTop: FOOTER_PADDING,
      backgroundColor: colors.background,
    },
    actions: { gap: 8 },
  });
}
