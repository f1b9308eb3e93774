import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';

const BENEFITS = [
  { key: 'unlimited', icon: 'infinite' },
  { key: 'printing', icon: 'print' },
  { key: 'sync', icon: 'sync' },
  { key: 'spreadsheet', icon: 'grid' },
] as const;

/** Focusable, so that a keyboard can scroll it into view. */
export function BenefitList() {
  const { t } = useTranslation();
  return (
    <Card accessible tabIndex={0} style={styles.card}>
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} style={styles.row}>
          <IconTile icon={icon} tone="accent" size={32} />
          <AppText style={styles.text}>{t(`pro.benefits.${key}`)}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch', gap: 8, paddingVertical: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
