import { useLocales } from 'expo-localization';
import { usePreferences, useUpdatePreferences } from '../../hooks/PreferencesProvider';
import { getPlainSheetId, getRegionPaperId, SHEET_IDS, type SheetId } from '../../printing/sheets';

/** The sheet selected last, or plain paper of the region's size until one has been selected. */
export function useLabelSheet() {
  const { labelSheetId } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const [{ regionCode }] = useLocales();
  const regionPaperId = getRegionPaperId(regionCode);

  return {
    regionPaperId,
    sheetId: SHEET_IDS.find((id) => id === labelSheetId) ?? getPlainSheetId(regionPaperId),
    selectSheet: (sheetId: SheetId) => updatePreferences({ labelSheetId: sheetId }),
  };
}
