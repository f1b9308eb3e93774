import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OptionRow } from '../../components/OptionRow';
import { PickerField } from '../../components/PickerField';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { SHEET_IDS, SHEETS, type PaperId, type SheetId } from '../../printing/sheets';
import { spacing } from '../../theme/metrics';
import { useSheetText } from './useSheetText';

interface Props {
  sheetId: SheetId;
  /** Sheets of this paper size are listed first. */
  regionPaperId: PaperId;
  onChange: (sheetId: SheetId) => void;
}

export function SheetField({ sheetId, regionPaperId, onChange }: Props) {
  const { t } = useTranslation();
  const { getSheetName, getSheetDetails } = useSheetText();
  const [isOpen, setIsOpen] = useState(false);
  const paperIds: PaperId[] = regionPaperId === 'a4' ? ['a4', 'letter'] : ['letter', 'a4'];

  function handleSelect(selectedId: SheetId) {
    setIsOpen(false);
    if (selectedId !== sheetId) onChange(selectedId);
  }

  return (
    <>
      <PickerField
        label={t('printing.sheet.label')}
        value={getSheetName(SHEETS[sheetId])}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('printing.sheet.pickerTitle')} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" style={styles.groups}>
            {paperIds.map((paperId) => (
              <Section key={paperId} title={t(`printing.sheet.paper.${paperId}`)}>
                <View>
                  {SHEET_IDS.filter((id) => SHEETS[id].paperId === paperId).map((id) => (
                    <OptionRow
                      key={id}
                      icon={SHEETS[id].productName === null ? 'cut-outline' : 'grid-outline'}
                      title={getSheetName(SHEETS[id])}
                      subtitle={getSheetDetails(SHEETS[id])}
                      isSelected={id === sheetId}
                      onPress={() => handleSelect(id)}
                    />
                  ))}
                </View>
              </Section>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.section },
});
