import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useToast } from '../../../components/ToastProvider';
import { useListBoxIds } from '../../../hooks/useBoxes';
import { MAX_COMPACT_FONT_SCALE } from '../../../theme/typography';
import type { BoxFilter } from '../../../types/records';
import type { BoxSelection } from './useBoxSelection';

interface Props {
  selection: BoxSelection;
  filter: BoxFilter;
  /** The number of boxes that match `filter`. */
  boxCount: number;
}

export function SelectionHeader({ selection, filter, boxCount }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const listBoxIds = useListBoxIds();

  function selectAll() {
    return listBoxIds(filter).then(selection.selectBoxes, () =>
      showToast(t('common.errors.readTitle'), 'error'),
    );
  }

  return (
    <>
      <IconButton
        icon="close"
        label={t('boxes.selection.exit')}
        onPress={selection.exitSelection}
      />
      <AppText
        role="heading"
        aria-live="polite"
        variant="title"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {t('boxes.selection.count', { count: selection.boxIds.size })}
      </AppText>
      {selection.boxIds.size < boxCount ? (
        <Button variant="text" label={t('boxes.selection.all')} onPress={selectAll} />
      ) : (
        <Button
          variant="text"
          label={t('boxes.selection.none')}
          onPress={() => selection.selectBoxes([])}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
