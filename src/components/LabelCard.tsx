import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii } from '../theme/metrics';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/ThemeProvider';
import type { LabelArtwork, PrintableLabel } from '../types/printableLabel';
import { AppText } from './AppText';
import { LabelIcon } from './LabelIcon';
import { LabelQrCode } from './LabelQrCode';

const QR_CODE_SIZE = 256;
const ICON_SIZE = 150;
const MAX_SHORT_TEXT_LENGTH = 24;

interface Props {
  label: PrintableLabel;
  style?: StyleProp<ViewStyle>;
}

/** A label at a size that another phone can scan. Its text ignores the system text size. */
export function LabelCard({ label, style }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View
      accessible
      role="img"
      aria-label={t(`common.labelImage.${label.artwork.kind}`, { name: label.boxName })}
      style={[styles.card, style]}
    >
      <Artwork artwork={label.artwork} />
      <AppText
        variant="display"
        color="labelForeground"
        allowFontScaling={false}
        style={[styles.text, styles.boxName]}
      >
        {label.boxName}
      </AppText>
      {label.description !== '' && (
        <AppText
          variant="mono"
          color="labelForeground"
          allowFontScaling={false}
          numberOfLines={2}
          style={styles.text}
        >
          {label.description}
        </AppText>
      )}
    </View>
  );
}

function Artwork({ artwork }: { artwork: LabelArtwork }) {
  const styles = useStyles(createStyles);
  switch (artwork.kind) {
    case 'qr':
      return <LabelQrCode payload={artwork.payload} size={QR_CODE_SIZE} />;
    case 'icon':
      return (
        <View style={styles.icon}>
          <LabelIcon iconKey={artwork.iconKey} size={ICON_SIZE} />
        </View>
      );
    case 'text':
      return (
        <AppText
          variant="display"
          color="labelForeground"
          allowFontScaling={false}
          style={[
            styles.text,
            styles.labelText,
            artwork.text.length <= MAX_SHORT_TEXT_LENGTH && styles.shortLabelText,
          ]}
        >
          {artwork.text}
        </AppText>
      );
  }
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    card: {
      alignItems: 'center',
      paddingTop: 8,
      paddingBottom: 26,
      borderRadius: radii.sheet,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.labelBackground,
    },
    // The visual matcher merges ink that is closer than 30% of the icon's size into its shape.
    icon: { paddingTop: 36, paddingBottom: ICON_SIZE * 0.36 },
    text: { alignSelf: 'stretch', paddingHorizontal: 20, textAlign: 'center' },
    boxName: { fontSize: 24, lineHeight: 30, marginBottom: 2 },
    labelText: { paddingVertical: 40 },
    shortLabelText: { fontSize: 42, lineHeight: 50 },
  });
}
