import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useRequestSignInCode } from '../../../hooks/useAccount';
import { MIN_TOUCH_TARGET_SIZE } from '../../../theme/metrics';
import { useOutcomeToast } from '../useOutcomeToast';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

interface Props {
  email: string;
  onCodeSent: () => void;
}

export function ResendCodeButton({ email, onCodeSent }: Props) {
  const { t } = useTranslation();
  const showOutcome = useOutcomeToast();
  const requestCode = useRequestSignInCode();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  async function resendCode() {
    await requestCode.mutateAsync(email);
    restartCountdown();
    onCodeSent();
  }

  if (remainingSeconds > 0) {
    return (
      <View style={styles.countdown}>
        <AppText variant="mono" color="textMuted" align="center">
          {t('sync.code.resendCountdown', { remainingSeconds })}
        </AppText>
      </View>
    );
  }

  return (
    <Button
      variant="text"
      label={t('sync.code.resend')}
      isLoading={requestCode.isPending}
      onPress={() => showOutcome(resendCode(), t('sync.code.resent'))}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: MIN_TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
