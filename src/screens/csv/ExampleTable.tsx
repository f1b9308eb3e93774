import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';

const FIELDS = ['name', 'location', 'description'] as const;
const EXAMPLES = ['first', 'second'] as const;

/** A small spreadsheet in a form that the import accepts. */
export function ExampleTable() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const rows = [
    FIELDS.map((field) => t(`csv.fields.${field}`)),
    ...EXAMPLES.map((example) => FIELDS.map((field) => t(`csv.example.${example}.${field}`))),
  ];

  return (
    <Card accessible role="img" aria-label={t('csv.example.label')} style={styles.table}>
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} style={rowIndex === 0 ? styles.header : styles.row}>
          {cells.map((cell, columnIndex) => (
            <View key={cell} style={[styles.cell, columnIndex > 0 && styles.divider]}>
              <AppText
                variant={rowIndex === 0 ? 'headingSmall' : 'caption'}
                color={rowIndex === 0 ? 'accentText' : 'text'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {cell}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

function createStyles({ colors, tints }: Theme) {
  return StyleSheet.create({
    table: { alignSelf: 'stretch', padding: 0, overflow: 'hidden' },
    header: { flexDirection: 'row', backgroundColor: tints.accent.backgroundColor },
    row: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border },
    cell: { flex: 1, paddingLeft: 10, paddingRight: 2, paddingVertical: 9 },
    divider: { borderLeftWidth: 1, borderColor: colors.border, flexGrow: 1.5 },
  });
}
