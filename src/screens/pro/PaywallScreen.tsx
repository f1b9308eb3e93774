import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import type { StackScreenProps } from '../../navigation/routes';
import { useIsPro } from '../../pro/EntitlementProvider';
import { spacing } from '../../theme/metrics';
import { BenefitList } from './BenefitList';
import { Checkout } from './Checkout';
import { PaywallHeadline } from './PaywallHeadline';
import { PurchaseSuccess } from './PurchaseSuccess';
import { useCheckout } from './useCheckout';

/** Below this window height, at a font scale of 1, a pinned checkout would hide the headline. */
const MIN_HEIGHT_FOR_PINNED_CHECKOUT = 640;

export function PaywallScreen({ navigation, route }: StackScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const checkout = useCheckout();
  const { height, fontScale } = useWindowDimensions();
  const isCheckoutPinned = height >= MIN_HEIGHT_FOR_PINNED_CHECKOUT * fontScale;

  if (isPro) return <PurchaseSuccess onContinue={() => navigation.goBack()} />;
  return (
    <Screen>
      <View style={styles.container}>
        <View style={styles.closeButton}>
          <IconButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
        </View>
        <ScreenBody
          footer={isCheckoutPinned && <Checkout checkout={checkout} />}
          contentStyle={styles.content}
        >
          <PaywallHeadline trigger={route.params.trigger} />
          {!isCheckoutPinned && <Checkout checkout={checkout} />}
          <BenefitList />
        </ScreenBody>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  closeButton: { position: 'absolute', top: 10, right: spacing.screen, zIndex: 1 },
  content: { justifyContent: 'center', paddingTop: 14 },
});
