import QRCode from 'react-native-qrcode-svg';
import { useTheme } from '../theme/ThemeProvider';

/** Four modules of the 29 × 29 symbol that holds a box payload. */
const QUIET_ZONE_RATIO = 4 / 29;

interface Props {
  payload: string;
  /** Includes the quiet zone. */
  size: number;
}

export function LabelQrCode({ payload, size }: Props) {
  const { colors } = useTheme();
  return (
    <QRCode
      value={payload}
      size={size}
      quietZone={size * QUIET_ZONE_RATIO}
      color={colors.labelForeground}
      backgroundColor={colors.labelBackground}
    />
  );
}
