import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { useLocationsQuery } from '../../../hooks/useLocations';
import { useTabBarClearance } from '../../../navigation/tabBarMetrics';
import { useProGate } from '../../../pro/useProGate';
import { spacing } from '../../../theme/metrics';
import { applyOpacity } from '../../../theme/palette';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/ThemeProvider';
import type { Location, Space } from '../../../types/records';
import { SyncStoppedBanner } from '../../account/SyncStoppedBanner';
import { FreeBoxUsage } from '../../pro/FreeBoxUsage';
import { BoxList } from './BoxList';
import { LocationChips } from './LocationChips';
import { LocationSheet } from './LocationSheet';
import { SelectionHeader } from './SelectionHeader';
import { SelectionToolbar } from './SelectionToolbar';
import { SpaceHeader } from './SpaceHeader';
import { SpaceSheet } from './SpaceSheet';
import { useBoxSelection } from './useBoxSelection';

const ADD_BUTTON_CLEARANCE = 60;

interface Props {
  space: Space;
}

export function SpaceHome({ space }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const tabBarClearance = useTabBarClearance();
  const { requireBoxCapacity } = useProGate();
  const { data: locations = [] } = useLocationsQuery(space.id);
  const selection = useBoxSelection();
  const [filterLocationId, setFilterLocationId] = useState<string>();
  const [isSpaceSheetOpen, setIsSpaceSheetOpen] = useState(false);
  const [sheetLocation, setSheetLocation] = useState<Location | null>(null);

  const filterLocation = locations.find(({ id }) => id === filterLocationId);
  const filter = { spaceId: space.id, locationId: filterLocation?.id };

  async function addBox(locationId: string | undefined) {
    if (await requireBoxCapacity())
      navigation.navigate('NewBox', { spaceId: space.id, locationId });
  }

  function changeFilter(locationId: string | undefined) {
    setFilterLocationId(locationId);
    // A bulk action must not apply to boxes that the filter hides.
    if (selection.isActive) selection.selectBoxes([]);
  }

  return (
    <>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          {selection.isActive ? (
            <SelectionHeader
              selection={selection}
              filter={filter}
              boxCount={(filterLocation ?? space).boxCount}
            />
          ) : (
            <SpaceHeader
              space={space}
              locationCount={locations.length}
              onSpacePress={() => setIsSpaceSheetOpen(true)}
              onSelectPress={() => selection.selectBoxes([])}
            />
          )}
        </View>
        <LocationChips
          space={space}
          locations={locations}
          selectedLocationId={filter.locationId}
          onSelect={changeFilter}
        />
      </View>

      <BoxList
        key={filter.locationId}
        filter={filter}
        selection={selection}
        header={
          <View style={styles.notices}>
            <SyncStoppedBanner />
            <FreeBoxUsage />
          </View>
        }
        paddingBottom={tabBarClearance + ADD_BUTTON_CLEARANCE}
        onAddBox={addBox}
        onLocationOptions={setSheetLocation}
      />

      {selection.isActive ? (
        <SelectionToolbar selection={selection} />
      ) : (
        <Button
          label={t('boxes.list.addBox')}
          icon="add"
          onPress={() => addBox(locations.length === 1 ? locations[0].id : filter.locationId)}
          style={[styles.addButton, { bottom: tabBarClearance }]}
        />
      )}

      {isSpaceSheetOpen && (
        <SpaceSheet currentSpace={space} onClose={() => setIsSpaceSheetOpen(false)} />
      )}
      {sheetLocation && (
        <LocationSheet
          location={sheetLocation}
          onAddBox={addBox}
          onClose={() => setSheetLocation(null)}
        />
      )}
    </>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    header: { gap: 6, paddingHorizontal: spacing.screen, paddingTop: 12, paddingBottom: 2 },
    titleRow: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12 },
    notices: { gap: spacing.list, paddingTop: 4 },
    addButton: {
      position: 'absolute',
      right: spacing.screen,
      paddingHorizontal: 22,
      boxShadow: `0 6px 20px ${applyOpacity(colors.primary, 0.4)}`,
    },
  });
}
