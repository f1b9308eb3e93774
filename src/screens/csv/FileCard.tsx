import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';

interface Props {
  fileName: string;
  rowCount?: number;
  onChange?: () => Promise<void>;
}

export function FileCard({ fileName, rowCount, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <IconTile icon="document-text-outline" tone="neutral" />
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={2}>
          {fileName}
        </AppText>
        {rowCount !== undefined && (
          <AppText variant="mono" color="textMuted">
            {t('csv.rowCount', { count: rowCount })}
          </AppText>
        )}
      </View>
      {onChange && <Button label={t('csv.import.changeFile')} variant="text" onPress={onChange} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10 },
  text: { flex: 1 },
});
