import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { SolidBadge } from '../../components/SolidBadge';
import { useIsPro } from '../../pro/EntitlementProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';

const ICON_SIZE = 24;

interface Props {
  label: string;
  icon: IconName;
  isLoading: boolean;
  onPress: () => unknown;
}

export function ExportTile({ label, icon, isLoading, onPress }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isPro = useIsPro();

  return (
    <Card
      aria-label={label}
      aria-busy={isLoading}
      accessibilityHint={isPro ? undefined : t('printing.proHint')}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.icon}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors.accentText} />
        ) : (
          <Icon name={icon} size={ICON_SIZE} color="accentText" />
        )}
      </View>
      <AppText variant="headingSmall" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </AppText>
      {!isPro && <SolidBadge label={t('common.pro')} color="highlight" style={styles.badge} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: 6, paddingHorizontal: 4 },
  icon: { height: ICON_SIZE + 2, justifyContent: 'center' },
  badge: { position: 'absolute', top: -9, right: 8 },
});
