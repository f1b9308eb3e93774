import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '../../../components/ErrorState';
import { ListRow } from '../../../components/ListRow';
import { OptionRow } from '../../../components/OptionRow';
import { Section } from '../../../components/Section';
import { SkeletonList } from '../../../components/SkeletonList';
import { useLocationsQuery } from '../../../hooks/useLocations';
import { spacing } from '../../../theme/metrics';
import type { Space } from '../../../types/records';
import { InlineLocationForm } from './InlineLocationForm';

interface Props {
  spaces: Space[];
  selectedLocationId: string | undefined;
  onSelect: (locationId: string) => void;
}

/** Sheet content that picks a Location of `spaces`, or creates one. */
export function LocationOptions({ spaces, selectedLocationId, onSelect }: Props) {
  const { t } = useTranslation();
  const { data: locations, isError, refetch } = useLocationsQuery();
  const [newLocationSpaceId, setNewLocationSpaceId] = useState<string | null>(null);

  if (newLocationSpaceId)
    return <InlineLocationForm spaceId={newLocationSpaceId} onCreated={onSelect} />;
  if (isError) return <ErrorState onRetry={() => refetch()} />;
  if (!locations) return <SkeletonList rowCount={3} rowHeight={48} />;

  return (
    <View style={styles.spaces}>
      {spaces.map((space) => (
        <View key={space.id}>
          <Section title={space.name} />
          {locations
            .filter((location) => location.spaceId === space.id)
            .map((location) => (
              <OptionRow
                key={location.id}
                icon="location-outline"
                title={location.name}
                subtitle={t('common.boxCount', { count: location.boxCount })}
                isSelected={location.id === selectedLocationId}
                onPress={() => onSelect(location.id)}
              />
            ))}
          <ListRow
            icon="add"
            color="accentText"
            title={t('boxes.location.new')}
            onPress={() => setNewLocationSpaceId(space.id)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  spaces: { gap: spacing.list },
});
