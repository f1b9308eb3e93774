import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenBody } from '../../components/ScreenBody';
import type { InvalidRow } from '../../csv/parseBoxes';
import type { ImportResult } from '../../database/import/boxImport';
import { useUpdatePreferences } from '../../hooks/PreferencesProvider';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { StackScreenProps } from '../../navigation/routes';
import { InvalidRowList } from './InvalidRowList';

interface Props {
  result: ImportResult;
  invalidRows: InvalidRow[];
}

export function ImportSuccess({ result, invalidRows }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation<StackScreenProps<'ImportCsv'>['navigation']>();
  const updatePreferences = useUpdatePreferences();
  const title = t('csv.success.title', { count: result.boxCount });
  useAnnouncement(title);

  function openImportedBoxes() {
    const [spaceId] = result.spaceIds;
    if (spaceId) updatePreferences({ currentSpaceId: spaceId });
    navigation.popTo('Tabs', { screen: 'Boxes' });
  }

  return (
    <ScreenBody footer={<Button label={t('csv.openBoxes')} onPress={openImportedBoxes} />}>
      <EmptyState icon="checkmark" title={title} message={t('csv.success.message')} />
      <InvalidRowList invalidRows={invalidRows} />
    </ScreenBody>
  );
}
