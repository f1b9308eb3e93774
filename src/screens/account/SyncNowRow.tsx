import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { useSyncActivity, useSyncRuntime } from '../../hooks/useSync';
import { useTheme } from '../../theme/ThemeProvider';

/** A progress bar of the same height replaces the row while a queue is being transferred. */
export function SyncNowRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { syncNow } = useSyncRuntime();
  const { isSyncing, progress } = useSyncActivity();

  if (progress?.totalCount) {
    return (
      <View style={styles.progress}>
        <ProgressBar
          label={t(`sync.progress.${progress.phase}`, { ...progress })}
          fraction={progress.completedCount / progress.totalCount}
        />
      </View>
    );
  }

  return (
    <ListRow
      icon="cloud-upload-outline"
      color="accentText"
      title={t('sync.syncNow')}
      aria-busy={isSyncing}
      trailing={isSyncing && <ActivityIndicator aria-hidden color={colors.accentText} />}
      onPress={syncNow}
    />
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: 48, justifyContent: 'center' },
});
