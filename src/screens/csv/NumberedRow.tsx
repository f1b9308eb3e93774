import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import type { Tone } from '../../theme/theme';

interface Props {
  rowNumber: number;
  tone: Tone;
  children: ReactNode;
}

/** Text about one row of the file, beside its row number. */
export function NumberedRow({ rowNumber, tone, children }: Props) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.row}>
      <View style={styles.text}>{children}</View>
      <Badge label={t('csv.rowNumber', { rowNumber })} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  text: { flex: 1 },
});
