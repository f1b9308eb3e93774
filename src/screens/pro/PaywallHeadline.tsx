import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { FREE_RECORD_LIMITS } from '../../config/limits';
import type { PaywallTrigger } from '../../navigation/routes';

interface Props {
  trigger: PaywallTrigger;
}

export function PaywallHeadline({ trigger }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <IconTile icon="sparkles" tone="highlight" size={56} />
      <AppText role="heading" variant="display" align="center">
        {t(`pro.headlines.${trigger}.title`)}
      </AppText>
      <AppText variant="bodySmall" color="textMuted" align="center">
        {t(`pro.headlines.${trigger}.message`, { limit: FREE_RECORD_LIMITS.maxBoxCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 6 },
});
