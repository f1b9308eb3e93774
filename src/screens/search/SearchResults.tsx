import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { SkeletonList } from '../../components/SkeletonList';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { useSearchQuery } from '../../hooks/useSearch';
import { SearchResultList } from './SearchResultList';
import { SearchStatus } from './SearchStatus';

interface Props {
  search: ReturnType<typeof useSearchQuery>;
  query: string;
  spaceId: string | undefined;
  showsSpaceName: boolean;
  onSearchAllSpaces: () => void;
}

export function SearchResults({
  search,
  query,
  spaceId,
  showsSpaceName,
  onSearchAllSpaces,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: page, isError, isFetching, hasNextPage, fetchNextPage, refetch } = search;
  useAnnouncement(page?.totalCount === 0 ? t('search.noMatch.title') : undefined);

  if (isError) {
    return (
      <SearchStatus>
        <ErrorState onRetry={refetch} />
      </SearchStatus>
    );
  }

  if (!page) {
    return (
      <SearchStatus>
        <View style={styles.skeleton}>
          <SkeletonList />
        </View>
      </SearchStatus>
    );
  }

  if (page.totalCount === 0) {
    return (
      <SearchStatus>
        <EmptyState
          icon="search-outline"
          tone="highlight"
          title={t('search.noMatch.title')}
          message={t('search.noMatch.message')}
        >
          {spaceId === undefined ? (
            <Button
              label={t('search.noMatch.scanLabel')}
              icon="scan-outline"
              variant="outline"
              onPress={() => navigation.navigate('Tabs', { screen: 'Scan' })}
            />
          ) : (
            <Button
              label={t('search.noMatch.searchAllSpaces')}
              variant="outline"
              onPress={onSearchAllSpaces}
            />
          )}
        </EmptyState>
      </SearchStatus>
    );
  }

  return (
    <SearchResultList
      page={page}
      requestKey={`${spaceId}:${query}`}
      showsSpaceName={showsSpaceName}
      onEndReached={() => {
        if (hasNextPage && !isFetching) void fetchNextPage();
      }}
    />
  );
}

const styles = StyleSheet.create({
  // The height of the list header, so that results replace the rows without a jump.
  skeleton: { paddingTop: 36 },
});
