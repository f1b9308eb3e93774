import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface Confirmation {
  /** A question that names the consequence. */
  title: string;
  message?: string;
  icon: IconName;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Props {
  confirmation: Confirmation;
  onResult: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({ confirmation, onResult }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { title, message, icon, confirmLabel, cancelLabel, isDestructive } = confirmation;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => onResult(false)}
    >
      <ScrollView
        style={styles.backdrop}
        contentContainerStyle={styles.scrollContent}
        bounces={false}
      >
        <View
          collapsable={false}
          onAccessibilityEscape={() => onResult(false)}
          style={styles.dialog}
        >
          <IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} size={52} />
          <AppText role="heading" variant="title" align="center" style={styles.fullWidth}>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color="textMuted" align="center" style={styles.fullWidth}>
              {message}
            </AppText>
          )}
          <View style={[styles.fullWidth, styles.actions]}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onResult(true)}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="outline"
              onPress={() => onResult(false)}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    backdrop: { backgroundColor: colors.backdrop },
    scrollContent: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 24,
      paddingVertical: 64,
    },
    dialog: {
      width: '100%',
      maxWidth: 360,
      alignItems: 'center',
      gap: 10,
      padding: spacing.screen,
      borderRadius: radii.sheet,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    fullWidth: { alignSelf: 'stretch' },
    actions: { gap: 8, marginTop: 8 },
  });
}
