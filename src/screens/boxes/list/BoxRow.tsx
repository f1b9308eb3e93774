import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BoxCard } from '../../../components/BoxCard';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { LABEL_METHOD_APPEARANCE } from '../../../components/labelMethodAppearance';
import { radii } from '../../../theme/metrics';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/ThemeProvider';
import { MAX_COMPACT_FONT_SCALE } from '../../../theme/typography';
import type { BoxSummary } from '../../../types/records';
import { formatAsSingleLine } from '../../../utils/formatAsSingleLine';

interface Props {
  box: BoxSummary;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress: () => void;
  onLongPress: () => void;
}

export function BoxRow({ box, isSelected, onPress, onLongPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isSelecting = isSelected !== undefined;
  const labelStatus = box.label
    ? t(`common.labelMethods.${box.label.method}`)
    : t('boxes.list.noLabel');

  function renderTrailing() {
    if (isSelected) return <Icon name="checkmark-circle" size={28} color="accentText" />;
    if (isSelecting) return <Icon name="ellipse-outline" size={28} color="textMuted" />;
    if (box.label) return <IconTile {...LABEL_METHOD_APPEARANCE[box.label.method]} size={32} />;
    return (
      <View style={styles.noLabel}>
        <AppText
          variant="monoSmall"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {labelStatus}
        </AppText>
      </View>
    );
  }

  return (
    <BoxCard
      box={box}
      role={isSelecting ? 'checkbox' : 'button'}
      aria-label={`${box.name}, ${box.shelf}, ${labelStatus}`}
      aria-checked={isSelected}
      tone={isSelected ? 'accent' : undefined}
      trailing={renderTrailing()}
      onPress={onPress}
      onLongPress={onLongPress}
    >
      <AppText variant="heading" numberOfLines={1}>
        {box.name}
      </AppText>
      {box.description !== '' && (
        <AppText variant="bodySmall" color="textMuted" numberOfLines={1}>
          {formatAsSingleLine(box.description)}
        </AppText>
      )}
      <AppText variant="mono" color="textMuted" numberOfLines={1}>
        {box.shelf}
      </AppText>
    </BoxCard>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    noLabel: {
      paddingHorizontal: 9,
      paddingVertical: 4,
      borderRadius: radii.tile,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.border,
    },
  });
}
