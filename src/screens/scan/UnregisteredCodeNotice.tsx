import { useTranslation } from 'react-i18next';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { CameraNotice } from '../camera/CameraNotice';

export function UnregisteredCodeNotice() {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  return (
    <CameraNotice
      tone="highlight"
      icon="qr-code-outline"
      title={t('scan.unregistered.title')}
      message={t('scan.unregistered.message')}
      isCompact={isShortScreen}
    />
  );
}
