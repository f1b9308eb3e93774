import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CameraNotice } from '../camera/CameraNotice';
import { RecognizedTextRow } from './RecognizedTextRow';

interface Props {
  hasLabels: boolean;
  isCameraRunning: boolean;
  isUnregisteredCodeInView: boolean;
  recognizedLines: string[];
  onEditText: () => void;
}

/** Shows the most specific explanation of why nothing has matched yet. */
export function ScanNotices({
  hasLabels,
  isCameraRunning,
  isUnregisteredCodeInView,
  recognizedLines,
  onEditText,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!isCameraRunning) return null;

  if (isUnregisteredCodeInView) {
    return (
      <CameraNotice
        tone="highlight"
        icon="qr-code-outline"
        title={t('scan.unregistered.title')}
        message={t('scan.unregistered.message')}
      />
    );
  }
  if (!hasLabels) {
    return (
      <CameraNotice
        tone="accent"
        icon="pricetag-outline"
        title={t('scan.noLabels.title')}
        message={t('scan.noLabels.message')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Boxes' })}
      />
    );
  }
  return (
    recognizedLines.length > 0 && (
      <RecognizedTextRow recognizedLines={recognizedLines} onPress={onEditText} />
    )
  );
}
