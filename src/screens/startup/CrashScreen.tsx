import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { useHideSplashScreen } from '../../hooks/useHideSplashScreen';

interface Props {
  onRestart: () => void;
}

export function CrashScreen({ onRestart }: Props) {
  const { t } = useTranslation();
  useHideSplashScreen();
  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          icon="warning-outline"
          tone="danger"
          title={t('common.errors.crashTitle')}
          message={t('common.errors.crashMessage')}
        >
          <Button label={t('common.errors.restart')} icon="refresh" onPress={onRestart} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
