import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { MIN_TOUCH_TARGET_SIZE } from '../../../theme/metrics';
import type { Location } from '../../../types/records';

interface Props {
  location: Location;
  /** Undefined hides the options button. */
  onOptionsPress: (() => void) | undefined;
}

export function LocationHeading({ location, onOptionsPress }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title" numberOfLines={1} style={styles.name}>
            {location.name}
          </AppText>
          <AppText variant="mono" color="textMuted" style={styles.count}>
            {t('common.boxCount', { count: location.boxCount })}
          </AppText>
        </View>
        {location.note !== null && (
          <AppText variant="bodySmall" color="textMuted" numberOfLines={1}>
            {location.note}
          </AppText>
        )}
      </View>
      {onOptionsPress && (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('boxes.location.options', { name: location.name })}
          color="textMuted"
          variant="plain"
          onPress={onOptionsPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: MIN_TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 4,
    marginBottom: 4,
    marginRight: -10,
  },
  text: { flex: 1, paddingVertical: 6, paddingRight: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  name: { flexShrink: 1 },
  count: { flexShrink: 0 },
});
