import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { Skeleton } from './Skeleton';

interface Props {
  rowCount?: number;
  /** Defaults to the height of a box row. */
  rowHeight?: number;
}

export function SkeletonList({ rowCount = 4, rowHeight = 82 }: Props) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Skeleton key={rowIndex} height={rowHeight} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.list },
});
