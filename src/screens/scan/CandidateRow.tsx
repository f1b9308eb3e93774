import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { BoxThumbnail } from '../../components/BoxThumbnail';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { LABEL_METHOD_APPEARANCE } from '../../components/labelMethodAppearance';
import { LabelThumbnail } from '../../components/LabelThumbnail';
import { Notice } from '../../components/Notice';
import { Skeleton } from '../../components/Skeleton';
import { useBoxQuery } from '../../hooks/useBoxes';
import type { Candidate } from '../../matching/candidates';
import { createQrPayload } from '../../matching/qrPayload';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';
import type { BoxSummary } from '../../types/records';

const ROW_HEIGHT = 90;
const MAX_COMPACT_WIDTH = 360;

interface Props {
  candidate: Candidate;
  /** Names the Space too, for users who have several. */
  showsSpace: boolean;
  onPress: () => void;
}

/** A QR sticker still matches after a relabelling, and is then the reference to compare with. */
function getMatchedReference({ method }: Candidate, box: BoxSummary) {
  if (method !== 'qr' && box.label) return box.label;
  return { qrPayload: createQrPayload(box.id), iconKey: null, fileName: null, text: null };
}

export function CandidateRow({ candidate, showsSpace, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isCompact = useWindowDimensions().width < MAX_COMPACT_WIDTH;
  const { data: box, isError, refetch } = useBoxQuery(candidate.boxId);
  if (isError) {
    return (
      <Notice
        tone="danger"
        message={t('common.errors.readMessage')}
        onPress={() => void refetch()}
      />
    );
  }
  if (!box) return <Skeleton height={ROW_HEIGHT} />;

  const reference = getMatchedReference(candidate, box);
  const visualKind = reference.iconKey ? 'icon' : 'outline';
  const match = t(`scan.match.${candidate.method === 'visual' ? visualKind : candidate.method}`, {
    percent: Math.round(candidate.score * 100),
  });
  const path = t('common.locationPath', { location: box.locationName, shelf: box.shelf });
  const spaceName = showsSpace ? box.spaceName : null;
  const thumbnailSize = isCompact ? 44 : 56;

  return (
    <Card
      aria-label={[box.name, path, spaceName, match].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <LabelThumbnail label={reference} size={thumbnailSize} />
      <BoxThumbnail
        box={{ thumbnailFileName: box.thumbnailFileName, label: null }}
        size={thumbnailSize}
      />
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={2}>
          {box.name}
        </AppText>
        <AppText variant="mono">{path}</AppText>
        {spaceName !== null && (
          <AppText variant="mono" color="textMuted" numberOfLines={1}>
            {spaceName}
          </AppText>
        )}
        <Badge
          label={match}
          tone={LABEL_METHOD_APPEARANCE[candidate.method].tone}
          style={styles.badge}
        />
      </View>
      {!isCompact && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </Card>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    row: {
      minHeight: ROW_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingHorizontal: 12,
      paddingVertical: 10,
      backgroundColor: colors.background,
    },
    text: { flex: 1, marginLeft: 4 },
    badge: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: 4 },
  });
}
