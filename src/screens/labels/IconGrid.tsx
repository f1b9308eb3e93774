import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { LabelIcon } from '../../components/LabelIcon';
import { BUILT_IN_ICON_KEYS, type BuiltInIconKey } from '../../matching/builtInIcons';
import { spacing } from '../../theme/metrics';

const ROW_COUNT = 3;
/** The half column shows that the grid scrolls sideways. */
const VISIBLE_COLUMN_COUNT = 5.5;
const MAX_TILE_SIZE = 72;

interface Props {
  selectedKey: BuiltInIconKey | null;
  onSelect: (iconKey: BuiltInIconKey) => void;
}

export function IconGrid({ selectedKey, onSelect }: Props) {
  const { t } = useTranslation();
  const columnPitch = (useWindowDimensions().width - spacing.screen) / VISIBLE_COLUMN_COUNT;
  const tileSize = Math.min(Math.ceil(columnPitch) - spacing.list, MAX_TILE_SIZE);
  // The extra point keeps pixel rounding from wrapping the last row.
  const height = ROW_COUNT * tileSize + (ROW_COUNT - 1) * spacing.list + 1;
  const width =
    Math.ceil(BUILT_IN_ICON_KEYS.length / ROW_COUNT) * (tileSize + spacing.list) - spacing.list;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <View
        role="radiogroup"
        aria-label={t('labels.visual.icons')}
        style={[styles.grid, { width, height }]}
      >
        {BUILT_IN_ICON_KEYS.map((iconKey) => {
          const isSelected = iconKey === selectedKey;
          return (
            <Card
              key={iconKey}
              role="radio"
              aria-label={t(`labels.icons.${iconKey}`)}
              aria-checked={isSelected}
              tone={isSelected ? 'accent' : undefined}
              onPress={() => onSelect(iconKey)}
              style={[styles.tile, { width: tileSize, height: tileSize }]}
            >
              <LabelIcon
                iconKey={iconKey}
                size={tileSize / 2}
                color={isSelected ? 'accentText' : 'text'}
              />
              {isSelected && (
                <View style={styles.checkmark}>
                  <Icon name="checkmark-circle" size={15} color="accentText" />
                </View>
              )}
            </Card>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.screen },
  content: { paddingHorizontal: spacing.screen },
  grid: { flexWrap: 'wrap', gap: spacing.list },
  tile: { alignItems: 'center', justifyContent: 'center', padding: 0 },
  checkmark: { position: 'absolute', top: 2, right: 3 },
});
