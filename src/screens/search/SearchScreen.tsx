import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { TabTitle } from '../../components/TabTitle';
import { MAX_SEARCH_QUERY_LENGTH } from '../../config/limits';
import { isQueryTooLong } from '../../database/search/boxSearch';
import { useSearchQuery } from '../../hooks/useSearch';
import { useSpacesQuery } from '../../hooks/useSpaces';
import type { TabRoutes } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { SearchInput } from './SearchInput';
import { SearchPrompt } from './SearchPrompt';
import { SearchResults } from './SearchResults';
import { SpaceFilter } from './SpaceFilter';

export function SearchScreen({ route: { params } }: BottomTabScreenProps<TabRoutes, 'Search'>) {
  const { t } = useTranslation();
  const { data: spaces = [], isSuccess: hasLoadedSpaces } = useSpacesQuery();
  const [inputText, setInputText] = useState(params?.query ?? '');
  const [selectedSpaceId, setSelectedSpaceId] = useState<string>();

  // Another screen can open this one with a query while it is already mounted.
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams && params?.query !== undefined) {
    setAppliedParams(params);
    setInputText(params.query);
    setSelectedSpaceId(undefined);
  }

  const query = inputText.trim();
  const isTooLong = isQueryTooLong(query);
  const hasSeveralSpaces = spaces.length > 1;
  // The selected Space may have been deleted since it was chosen.
  const spaceId = hasSeveralSpaces
    ? spaces.find((space) => space.id === selectedSpaceId)?.id
    : undefined;
  const search = useSearchQuery(isTooLong ? '' : query, spaceId);

  return (
    <Screen>
      <TabTitle title={t('search.title')} />
      <View style={styles.controls}>
        <SearchInput
          value={inputText}
          errorMessage={
            isTooLong ? t('search.tooLong', { maxLength: MAX_SEARCH_QUERY_LENGTH }) : undefined
          }
          onChange={setInputText}
        />
        {hasSeveralSpaces && (
          <SpaceFilter spaces={spaces} selectedSpaceId={spaceId} onSelect={setSelectedSpaceId} />
        )}
      </View>
      {query === '' || isTooLong ? (
        <SearchPrompt hasBoxes={!hasLoadedSpaces || spaces.some((space) => space.boxCount > 0)} />
      ) : (
        <SearchResults
          search={search}
          query={query}
          spaceId={spaceId}
          showsSpaceName={hasSeveralSpaces && spaceId === undefined}
          onSearchAllSpaces={() => setSelectedSpaceId(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 6, paddingHorizontal: spacing.screen, paddingBottom: 4 },
});
