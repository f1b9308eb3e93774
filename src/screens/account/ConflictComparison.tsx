import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { useToast } from '../../components/ToastProvider';
import { useDismissBoxConflict, useRestoreBoxConflict } from '../../hooks/useBoxConflicts';
import { useWriteRunner } from '../../hooks/useWriteRunner';
import type { BoxConflict } from '../../sync/conflicts/conflictRepository';
import { WriteErrorNotice } from '../WriteErrorNotice';

interface Props {
  conflict: BoxConflict;
}

export function ConflictComparison({ conflict }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const restoreConflict = useRestoreBoxConflict();
  const dismissConflict = useDismissBoxConflict();
  const { runWrite, writeError } = useWriteRunner();
  const { id, field, text, currentText, origin, editedAt } = conflict;

  async function restoreText() {
    await restoreConflict.mutateAsync(id);
    showToast(t('sync.conflict.restored'));
  }

  return (
    <Section title={t(`boxes.fields.${field}`)}>
      <Card style={styles.version}>
        <AppText variant="mono" color="textMuted">
          {t('sync.conflict.current')}
        </AppText>
        <AppText selectable color={currentText ? 'text' : 'textMuted'}>
          {currentText || t('sync.conflict.empty')}
        </AppText>
      </Card>
      <Card tone="primary" style={styles.version}>
        <AppText variant="mono">
          {t(`sync.conflict.origins.${origin}`, { date: new Date(editedAt) })}
        </AppText>
        <AppText selectable>{text}</AppText>
      </Card>
      <WriteErrorNotice error={writeError} />
      <ButtonRow>
        <Button
          variant="outline"
          label={t('sync.conflict.dismiss')}
          onPress={() => runWrite(() => dismissConflict.mutateAsync(id))}
        />
        <Button
          icon="arrow-undo"
          label={t('sync.conflict.restore')}
          onPress={() => runWrite(restoreText)}
        />
      </ButtonRow>
    </Section>
  );
}

const styles = StyleSheet.create({
  version: { gap: 4 },
});
