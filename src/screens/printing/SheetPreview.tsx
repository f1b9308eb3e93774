import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import type { PrintJob } from '../../printing/labelDocument';
import { getPositionBounds, getPositionCount } from '../../printing/pagination';
import { PAPER_SIZES, type Sheet } from '../../printing/sheets';
import { radii } from '../../theme/metrics';
import { applyOpacity } from '../../theme/palette';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { LabelDrawing } from './LabelDrawing';

interface Props {
  job: PrintJob;
  onSelectPosition: (positionIndex: number) => void;
}

/** The first page of `job`, on which each position is a control. */
export function SheetPreview({ job: { labels, sheet, startIndex }, onSelectPosition }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const paperSize = PAPER_SIZES[sheet.paperId];
  const positionCount = getPositionCount(sheet);
  const firstPageLabels = labels.slice(0, positionCount - startIndex);

  function getCaption(positionIndex: number) {
    if (positionIndex < startIndex) return t('printing.start.used');
    return positionIndex < startIndex + labels.length ? '' : String(positionIndex + 1);
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('printing.start.title')}
      style={[styles.paper, { aspectRatio: paperSize.width / paperSize.height }]}
    >
      {/* Keyed by label index, so that a new startIndex moves the drawings without a redraw. */}
      {firstPageLabels.map((label, labelIndex) => (
        <View key={labelIndex} aria-hidden style={getPositionStyle(sheet, startIndex + labelIndex)}>
          <LabelDrawing label={label} size={sheet.labelSize} />
        </View>
      ))}
      {Array.from({ length: positionCount }, (_, positionIndex) => (
        <Touchable
          key={positionIndex}
          role="radio"
          aria-label={t('printing.start.position', {
            row: Math.floor(positionIndex / sheet.columnCount) + 1,
            column: (positionIndex % sheet.columnCount) + 1,
          })}
          aria-checked={positionIndex === startIndex}
          onPress={() => onSelectPosition(positionIndex)}
          style={getPositionStyle(sheet, positionIndex)}
        >
          <View
            style={[
              styles.outline,
              positionIndex < startIndex && styles.used,
              positionIndex === startIndex && styles.selected,
            ]}
          >
            <AppText
              variant="monoSmall"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.caption}
            >
              {getCaption(positionIndex)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

function getPositionStyle(sheet: Sheet, positionIndex: number): ViewStyle {
  const paperSize = PAPER_SIZES[sheet.paperId];
  const { x, y, width, height } = getPositionBounds(sheet, positionIndex);
  return {
    position: 'absolute',
    left: `${(100 * x) / paperSize.width}%`,
    top: `${(100 * y) / paperSize.height}%`,
    width: `${(100 * width) / paperSize.width}%`,
    height: `${(100 * height) / paperSize.height}%`,
  };
}

function createStyles({ colors, tints }: Theme) {
  return StyleSheet.create({
    paper: {
      width: '100%',
      maxWidth: 440,
      alignSelf: 'center',
      borderRadius: radii.tile,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.labelBackground,
    },
    outline: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      margin: 0.5,
      borderRadius: 5,
      borderWidth: 1,
      borderColor: applyOpacity(colors.labelForeground, 0.14),
    },
    used: { borderStyle: 'dashed', backgroundColor: applyOpacity(colors.labelForeground, 0.06) },
    selected: {
      margin: -1,
      borderWidth: 2.5,
      borderColor: colors.accent,
      backgroundColor: tints.accent.backgroundColor,
    },
    caption: { color: applyOpacity(colors.labelForeground, 0.6) },
  });
}
