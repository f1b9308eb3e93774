import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { MAX_COMPACT_FONT_SCALE } from '../../../theme/typography';
import type { Space } from '../../../types/records';

interface Props {
  space: Space;
  locationCount: number;
  onSpacePress: () => void;
  onSelectPress: () => void;
}

export function SpaceHeader({ space, locationCount, onSpacePress, onSelectPress }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Touchable
        aria-label={t('boxes.space.switch', { name: space.name })}
        onPress={onSpacePress}
        style={styles.picker}
      >
        <View style={styles.titleRow}>
          <AppText
            variant="display"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.name}
          >
            {space.name}
          </AppText>
          <Icon name="chevron-down" size={22} color="accentText" />
        </View>
        <AppText variant="mono" color="textMuted">
          {t('common.boxCount', { count: space.boxCount })} ·{' '}
          {t('boxes.list.locationCount', { count: locationCount })}
        </AppText>
      </Touchable>
      {space.boxCount > 0 && (
        <IconButton
          icon="checkmark-circle-outline"
          label={t('boxes.selection.start')}
          onPress={onSelectPress}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
