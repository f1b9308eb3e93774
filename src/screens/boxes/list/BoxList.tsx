import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { SkeletonList } from '../../../components/SkeletonList';
import { useBoxListQuery } from '../../../hooks/useBoxes';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { useLocationsQuery } from '../../../hooks/useLocations';
import { spacing } from '../../../theme/metrics';
import type { BoxFilter, Location } from '../../../types/records';
import { BoxRow } from './BoxRow';
import { buildListItems, type ListItem } from './buildListItems';
import { EmptyLocationRow } from './EmptyLocationRow';
import { LocationHeading } from './LocationHeading';
import type { BoxSelection } from './useBoxSelection';

interface Props {
  filter: BoxFilter;
  selection: BoxSelection;
  header: ReactElement;
  paddingBottom: number;
  onAddBox: (locationId: string) => void;
  onLocationOptions: (location: Location) => void;
}

export function BoxList({
  filter,
  selection,
  header,
  paddingBottom,
  onAddBox,
  onLocationOptions,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const locationsQuery = useLocationsQuery(filter.spaceId);
  const boxesQuery = useBoxListQuery(filter);
  useScrollToTop(listRef);

  const items = useMemo(() => {
    if (!locationsQuery.data || !boxesQuery.data) return null;
    const locations = locationsQuery.data.filter(
      ({ id }) => !filter.locationId || id === filter.locationId,
    );
    return buildListItems(locations, boxesQuery.data, boxesQuery.hasNextPage);
  }, [locationsQuery.data, boxesQuery.data, boxesQuery.hasNextPage, filter.locationId]);

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'location') {
      const handleOptionsPress = selection.isActive
        ? undefined
        : () => onLocationOptions(item.location);
      return <LocationHeading location={item.location} onOptionsPress={handleOptionsPress} />;
    }
    if (item.type === 'emptyLocation') {
      return (
        <View style={styles.row}>
          <EmptyLocationRow onPress={() => onAddBox(item.location.id)} />
        </View>
      );
    }
    const boxId = item.box.id;
    const toggleBox = () => selection.toggleBox(boxId);
    return (
      <View style={styles.row}>
        <BoxRow
          box={item.box}
          isSelected={selection.isActive ? selection.boxIds.has(boxId) : undefined}
          onPress={
            selection.isActive ? toggleBox : () => navigation.navigate('BoxDetail', { boxId })
          }
          onLongPress={toggleBox}
        />
      </View>
    );
  }

  function renderPlaceholder() {
    const failedQuery = [locationsQuery, boxesQuery].find((query) => query.isError);
    if (failedQuery) return <ErrorState onRetry={() => failedQuery.refetch()} />;
    if (!items) return <SkeletonList />;
    return (
      <EmptyState
        icon="add"
        title={t('boxes.list.emptyTitle')}
        message={t('boxes.list.emptyMessage')}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View style={!isShortScreen && styles.placeholder}>{renderPlaceholder()}</View>
      }
      // A box added at the top must appear, rather than be scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      // Cancelling a refetch would leave the loaded pages outdated.
      onEndReached={() =>
        boxesQuery.hasNextPage && boxesQuery.fetchNextPage({ cancelRefetch: false })
      }
      onEndReachedThreshold={2}
      contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.list },
  placeholder: { paddingTop: 52 },
});
