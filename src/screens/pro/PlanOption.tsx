import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SolidBadge } from '../../components/SolidBadge';
import type { Product } from '../../services/billing';
import { spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';

export const PLAN_OPTION_HEIGHT = 66;

interface Props {
  product: Product;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanOption({ product, isSelected, onSelect }: Props) {
  const { t, i18n } = useTranslation();
  const styles = useStyles(createStyles);
  const { plan, displayPrice, price, currencyCode, trialDayCount } = product;
  const priceFormat = new Intl.NumberFormat(i18n.language, {
    style: 'currency',
    currency: currencyCode,
  });

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        color={isSelected ? 'accentText' : 'textMuted'}
      />
      <View style={styles.content}>
        <View style={styles.description}>
          <AppText variant="heading">{t(`pro.plans.${plan}`)}</AppText>
          <AppText variant="bodySmall" color="textMuted">
            {plan === 'annual'
              ? t('pro.planDetails.annual', { monthlyPrice: priceFormat.format(price / 12) })
              : t(`pro.planDetails.${plan}`)}
          </AppText>
        </View>
        <AppText variant="title">{displayPrice}</AppText>
      </View>
      {trialDayCount !== null && (
        <SolidBadge
          label={t('pro.trialBadge', { count: trialDayCount })}
          color="accent"
          style={styles.badge}
        />
      )}
    </Card>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    card: {
      minHeight: PLAN_OPTION_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingVertical: 10,
    },
    selected: {
      borderWidth: 2,
      borderColor: colors.accentText,
      paddingHorizontal: spacing.card - 1,
      paddingVertical: 9,
    },
    content: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: 8,
    },
    description: { flexShrink: 1 },
    badge: { position: 'absolute', top: -10, right: 16 },
  });
}
