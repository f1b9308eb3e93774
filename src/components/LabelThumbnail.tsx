import { StyleSheet, View } from 'react-native';
import { isBuiltInIconKey } from '../matching/builtInIcons';
import { radii } from '../theme/metrics';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/ThemeProvider';
import type { LabelReference } from '../types/records';
import { AppText } from './AppText';
import { LabelIcon } from './LabelIcon';
import { LabelQrCode } from './LabelQrCode';
import { StoredImage } from './StoredImage';

interface Props {
  label: Pick<LabelReference, 'qrPayload' | 'iconKey' | 'fileName' | 'text'>;
  size: number;
}

/** The reference of a registered label: its QR code, icon, text or photo. */
export function LabelThumbnail({ label, size }: Props) {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      <Reference label={label} size={size} />
    </View>
  );
}

function Reference({ label, size }: Props) {
  if (label.qrPayload !== null) return <LabelQrCode payload={label.qrPayload} size={size - 6} />;
  if (isBuiltInIconKey(label.iconKey))
    return <LabelIcon iconKey={label.iconKey} size={size * 0.62} />;
  if (label.text === null)
    return <StoredImage fileName={label.fileName} style={StyleSheet.absoluteFill} />;

  const textStyle = { maxWidth: size - 6, fontSize: size * 0.18, lineHeight: size * 0.23 };
  return (
    <AppText
      variant="heading"
      color="labelForeground"
      align="center"
      allowFontScaling={false}
      numberOfLines={3}
      style={textStyle}
    >
      {label.text}
    </AppText>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.tile,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.labelBackground,
    },
  });
}
