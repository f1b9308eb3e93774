import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { LabelThumbnail } from '../../components/LabelThumbnail';
import type { VisualChoice } from './useLabelDraft';

const MAX_THUMBNAIL_SIZE = 104;
const EMPTY_REFERENCE = { qrPayload: null, iconKey: null, fileName: null, text: null };

interface Props {
  choice: Exclude<VisualChoice, { kind: 'photo' }> | null;
  similarLabelWarning: string | undefined;
}

/** The selected icon or the registered photo, or a prompt to choose one. */
export function VisualChoiceCard({ choice, similarLabelWarning }: Props) {
  const { t } = useTranslation();
  const size = Math.min(useWindowDimensions().width * 0.27, MAX_THUMBNAIL_SIZE);
  const title =
    choice?.kind === 'icon'
      ? t(`labels.icons.${choice.iconKey}`)
      : t(`labels.visual.titles.${choice?.kind ?? 'none'}`);

  return (
    <Card style={styles.card}>
      {choice ? (
        <LabelThumbnail label={{ ...EMPTY_REFERENCE, ...choice }} size={size} />
      ) : (
        <IconTile icon="shapes-outline" tone="primary" size={size} />
      )}
      <View style={styles.text}>
        <AppText variant="title">{title}</AppText>
        <AppText variant="bodySmall" color={similarLabelWarning ? 'highlightText' : 'textMuted'}>
          {similarLabelWarning ?? t(`labels.visual.hints.${choice?.kind ?? 'none'}`)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  text: { flex: 1, gap: 2 },
});
