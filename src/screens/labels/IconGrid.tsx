import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { LabelIcon } from '../../components/LabelIcon';
import { BUILT_IN_ICON_KEYS, type BuiltInIconKey } from '../../matching/builtInIcons';
import { spacing } from '../../theme/metrics';

interface Props {
  selectedKey: BuiltInIconKey | null;
  onSelect: (iconKey: BuiltInIconKey) => void;
}

export function IconGrid({ selectedKey, onSelect }: Props) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('labels.visual.icons')} style={styles.grid}>
      {BUILT_IN_ICON_KEYS.map((iconKey) => {
        const isSelected = iconKey === selectedKey;
        return (
          <View key={iconKey} style={styles.cell}>
            <Card
              role="radio"
              aria-label={t(`labels.icons.${iconKey}`)}
              aria-checked={isSelected}
              tone={isSelected ? 'accent' : undefined}
              onPress={() => onSelect(iconKey)}
              style={styles.tile}
            >
              <LabelIcon iconKey={iconKey} size={28} color={isSelected ? 'accentText' : 'text'} />
              {isSelected && (
                <View style={styles.checkmark}>
                  <Icon name="checkmark-circle" size={15} color="accentText" />
                </View>
              )}
            </Card>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.list / 2 },
  // Just under a fifth, so that rounding to pixels never wraps the last column.
  cell: { width: '19.99%', maxWidth: 88, padding: spacing.list / 2 },
  tile: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 0,
  },
  checkmark: { position: 'absolute', top: 2, right: 3 },
});
