import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface Props {
  title: string;
  /** A count or a hint, at the end of the title line. */
  detail?: string;
  children?: ReactNode;
}

/** A small upper-case title above a card or an input. */
export function Section({ title, detail, children }: Props) {
  return (
    <View style={styles.section}>
      <View style={styles.titleRow}>
        <AppText variant="overline" color="textMuted" style={styles.title}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="mono" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
