import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { TONE_TEXT_COLORS } from '../../theme/theme';

const CATEGORIES = [
  { name: 'new', tone: 'accent' },
  { name: 'existing', tone: 'neutral' },
  { name: 'invalid', tone: 'danger' },
] as const;

interface Props {
  counts: Record<(typeof CATEGORIES)[number]['name'], number>;
}

export function RowCounts({ counts }: Props) {
  const { t } = useTranslation();
  const summary = CATEGORIES.map(
    ({ name }) => `${t(`csv.preview.counts.${name}`)}: ${counts[name]}`,
  ).join(', ');
  useAnnouncement(summary);

  return (
    <View accessible role="group" aria-label={summary} style={styles.row}>
      {CATEGORIES.map(({ name, tone }) => (
        <Card key={name} tone={counts[name] > 0 ? tone : undefined} style={styles.tile}>
          <AppText
            variant="display"
            color={counts[name] > 0 ? TONE_TEXT_COLORS[tone] : 'textMuted'}
          >
            {t('common.number', { value: counts[name] })}
          </AppText>
          <AppText variant="caption">{t(`csv.preview.counts.${name}`)}</AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    minWidth: '31%',
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 10,
  },
});
