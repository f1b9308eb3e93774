import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../components/ToastProvider';
import { Touchable } from '../../components/Touchable';
import { useEntitlement } from '../../pro/EntitlementProvider';
import { useServices } from '../../services/ServicesProvider';
import { spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';
import { describeEntitlement } from './describeEntitlement';

export function ProCard() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const showToast = useToast();
  const { billing, linking } = useServices();
  const entitlement = useEntitlement();
  const { active, tier, inGracePeriod } = entitlement;
  const tone = active && !inGracePeriod ? 'accent' : 'highlight';
  const inactiveTitle = t(
    tier === 'free' ? 'settings.proCard.freeTitle' : 'settings.proCard.lapsedTitle',
  );

  async function openSubscriptionPage() {
    try {
      await linking.openUrl(billing.manageSubscriptionUrl);
    } catch {
      showToast(t('settings.manageSubscriptionFailed'), 'error');
    }
  }

  const summary = (
    <>
      <IconTile icon={inGracePeriod ? 'warning' : 'sparkles'} tone={tone} />
      <View style={styles.text}>
        <AppText variant="heading">
          {active ? t('settings.proCard.activeTitle') : inactiveTitle}
        </AppText>
        <AppText variant="bodySmall" color="textMuted">
          {describeEntitlement(entitlement, t)}
        </AppText>
      </View>
    </>
  );

  return (
    <Card style={[styles.card, styles[tone]]}>
      {active ? (
        <View accessible style={styles.summary}>
          {summary}
        </View>
      ) : (
        <Touchable
          onPress={() => navigation.navigate('Paywall', { trigger: 'settings' })}
          style={styles.summary}
        >
          {summary}
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </Touchable>
      )}
      {(tier === 'monthly' || tier === 'annual') && (
        <View style={styles.subscriptionRow}>
          <ListRow
            icon="card-outline"
            title={t('settings.manageSubscription')}
            trailing={<Icon name="open-outline" size={18} color="textMuted" />}
            onPress={openSubscriptionPage}
          />
        </View>
      )}
    </Card>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    card: { paddingVertical: 0 },
    accent: { borderColor: colors.accentText },
    highlight: { borderColor: colors.highlight },
    summary: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: spacing.card },
    text: { flex: 1 },
    subscriptionRow: { borderTopWidth: 1, borderTopColor: colors.border },
  });
}
