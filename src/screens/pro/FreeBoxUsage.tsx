import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SolidBadge } from '../../components/SolidBadge';
import { FREE_RECORD_LIMITS } from '../../config/limits';
import { useRecordCountsQuery } from '../../hooks/useRecordCounts';
import { useIsPro } from '../../pro/EntitlementProvider';
import { radii } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';

/** Shows how many of the free boxes are used and opens the Paywall. Renders nothing for Pro. */
export function FreeBoxUsage() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const isPro = useIsPro();
  const boxCount = useRecordCountsQuery().data?.boxCount;
  if (isPro || boxCount === undefined) return null;

  const limit = FREE_RECORD_LIMITS.maxBoxCount;
  const isLimitReached = boxCount >= limit;
  const usedSegmentStyle = isLimitReached ? styles.limitReached : styles.used;

  return (
    <Card
      onPress={() =>
        navigation.navigate('Paywall', { trigger: isLimitReached ? 'boxLimit' : 'settings' })
      }
      style={styles.card}
    >
      <View style={styles.usage}>
        <AppText variant="mono" color="textMuted">
          {t(boxCount > limit ? 'pro.usage.overLimit' : 'pro.usage.withinLimit', {
            boxCount,
            limit,
          })}
        </AppText>
        <View style={styles.meter}>
          {Array.from({ length: limit }, (_, index) => (
            <View key={index} style={[styles.segment, index < boxCount && usedSegmentStyle]} />
          ))}
        </View>
      </View>
      <SolidBadge label={t('pro.usage.upgrade')} color="highlight" style={styles.badge} />
    </Card>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 10 },
    usage: { flex: 1, gap: 5, paddingBottom: 2 },
    meter: { flexDirection: 'row', gap: 4 },
    segment: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
    used: { backgroundColor: colors.accent },
    limitReached: { backgroundColor: colors.highlight },
    badge: { paddingHorizontal: 12, paddingVertical: 6 },
  });
}
