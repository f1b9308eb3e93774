import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { useHideSplashScreen } from '../../hooks/useHideSplashScreen';

interface Props {
  onRetry: () => void;
}

export function DatabaseErrorScreen({ onRetry }: Props) {
  const { t } = useTranslation();
  useHideSplashScreen();
  return (
    <Screen>
      <ScreenBody>
        <ErrorState
          title={t('common.errors.databaseTitle')}
          message={t('common.errors.databaseMessage')}
          onRetry={onRetry}
        />
      </ScreenBody>
    </Screen>
  );
}
