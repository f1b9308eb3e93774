import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import type { Location } from '../../../types/records';
import { useOpenPrintLabels } from './useOpenPrintLabels';

interface Props {
  location: Location;
  onAddBox: (locationId: string) => void;
  onClose: () => void;
}

export function LocationSheet({ location, onAddBox, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPrintLabels = useOpenPrintLabels();
  const { id: locationId, spaceId } = location;

  function addBox() {
    onClose();
    onAddBox(locationId);
  }

  function editLocation() {
    onClose();
    navigation.navigate('LocationEditor', { spaceId, locationId });
  }

  function printLabels() {
    onClose();
    return openPrintLabels({ locationId });
  }

  return (
    <Sheet title={location.name} onClose={onClose}>
      {location.note !== null && (
        <AppText color="textMuted" style={styles.note}>
          {location.note}
        </AppText>
      )}
      <ListRow icon="add" title={t('boxes.location.addBox')} onPress={addBox} />
      <ListRow icon="create-outline" title={t('boxes.location.edit')} onPress={editLocation} />
      {location.boxCount > 0 && (
        <ListRow icon="print-outline" title={t('boxes.printLabels')} onPress={printLabels} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { marginBottom: 8 },
});
