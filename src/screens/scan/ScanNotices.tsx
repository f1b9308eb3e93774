import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { CameraNotice } from '../camera/CameraNotice';
import { RecognizedTextRow } from './RecognizedTextRow';
import { UnregisteredCodeNotice } from './UnregisteredCodeNotice';

interface Props {
  hasLabels: boolean;
  isUnregisteredCodeInView: boolean;
  recognizedLines: string[];
  onEditText: () => void;
}

/** Shows the most specific explanation of why nothing has matched yet. */
export function ScanNotices({
  hasLabels,
  isUnregisteredCodeInView,
  recognizedLines,
  onEditText,
}: Props) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const navigation = useNavigation();

  if (isUnregisteredCodeInView) return <UnregisteredCodeNotice />;
  if (!hasLabels) {
    return (
      <CameraNotice
        tone="accent"
        icon="pricetag-outline"
        title={t('scan.noLabels.title')}
        message={t('scan.noLabels.message')}
        isCompact={isShortScreen}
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
