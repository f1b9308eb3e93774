import { useTranslation } from 'react-i18next';
import { CameraNotice } from '../camera/CameraNotice';

export function UnregisteredCodeNotice() {
  const { t } = useTranslation();
  return (
    <CameraNotice
      tone="highlight"
      icon="qr-code-outline"
      title={t('scan.unregistered.title')}
      message={t('scan.unregistered.message')}
    />
  );
}
