import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Section } from '../../components/Section';
import type { PrintJob } from '../../printing/labelDocument';
import { getPositionCount } from '../../printing/pagination';
import { useServices } from '../../services/ServicesProvider';
import { SheetPreview } from './SheetPreview';

interface Props {
  job: PrintJob;
  onChange: (startIndex: number) => void;
}

export function StartPositionField({ job, onChange }: Props) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { sheet, startIndex } = job;
  const positionCount = getPositionCount(sheet);

  function selectPosition(positionIndex: number) {
    haptics.playFeedback('selection');
    onChange(positionIndex);
  }

  return (
    <Section
      title={t('printing.start.title')}
      detail={t('printing.start.counter', { position: startIndex + 1, positionCount })}
    >
      {/* The buttons are full-size touch targets, which the smallest labels are not. */}
      <View style={styles.row}>
        <AppText variant="bodySmall" color="textMuted" style={styles.hint}>
          {t('printing.start.hint')}
        </AppText>
        <IconButton
          icon="remove"
          label={t('printing.start.previous')}
          isDisabled={startIndex === 0}
          onPress={() => selectPosition(startIndex - 1)}
        />
        <IconButton
          icon="add"
          label={t('printing.start.next')}
          isDisabled={startIndex === positionCount - 1}
          onPress={() => selectPosition(startIndex + 1)}
        />
      </View>
      <SheetPreview job={job} onSelectPosition={selectPosition} />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  hint: { flex: 1 },
});
