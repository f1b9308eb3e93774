import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useBoxConflictsQuery } from '../../hooks/useBoxConflicts';
import type { BoxConflict } from '../../sync/conflicts/conflictRepository';
import { spacing } from '../../theme/metrics';
import { ConflictComparison } from './ConflictComparison';

interface Props {
  boxId: string;
}

/** Renders nothing unless sync has replaced an edit of the box. */
export function ConflictNotice({ boxId }: Props) {
  const { data: conflicts = [] } = useBoxConflictsQuery(boxId);
  return conflicts.length > 0 && <ConflictReview conflicts={conflicts} />;
}

/** Unmounts with the last conflict, which also closes its sheet. */
function ConflictReview({ conflicts }: { conflicts: BoxConflict[] }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Notice
        tone="primary"
        icon="git-compare-outline"
        title={t('sync.conflict.title')}
        message={t('sync.conflict.message')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('sync.conflict.sheetTitle')} onClose={() => setIsSheetOpen(false)}>
          <View style={styles.conflicts}>
            <AppText variant="bodySmall" color="textMuted">
              {t('sync.conflict.explanation')}
            </AppText>
            {conflicts.map((conflict) => (
              <ConflictComparison key={conflict.id} conflict={conflict} />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  conflicts: { gap: spacing.section },
});
