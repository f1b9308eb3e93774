import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import type { Location, Space } from '../../../types/records';

interface Props {
  space: Space;
  locations: Location[];
  /** Undefined selects all Locations. */
  selectedLocationId: string | undefined;
  onSelect: (locationId: string | undefined) => void;
}

export function LocationChips({ space, locations, selectedLocationId, onSelect }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ChipRow>
      <Chip
        icon="add"
        label={t('boxes.location.add')}
        onPress={() => navigation.navigate('LocationEditor', { spaceId: space.id })}
      />
      {locations.length > 0 && (
        <Chip
          label={t('boxes.list.allLocations')}
          countText={t('common.number', { value: space.boxCount })}
          isSelected={selectedLocationId === undefined}
          onPress={() => onSelect(undefined)}
        />
      )}
      {locations.map(({ id, name, boxCount }) => (
        <Chip
          key={id}
          label={name}
          countText={t('common.number', { value: boxCount })}
          isSelected={id === selectedLocationId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipRow>
  );
}
