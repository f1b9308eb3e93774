import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../components/Section';
import type { SearchPage } from '../../database/search/boxSearch';
import type { SearchResult } from '../../database/search/searchResult';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTabBarClearance } from '../../navigation/tabBarMetrics';
import { spacing } from '../../theme/metrics';
import { SearchResultCard } from './SearchResultCard';

interface Props {
  page: SearchPage;
  /** The list scrolls to its top whenever this value changes. */
  requestKey: string;
  showsSpaceName: boolean;
  onEndReached: () => void;
}

export function SearchResultList({ page, requestKey, showsSpaceName, onEndReached }: Props) {
  const { t } = useTranslation();
  const paddingBottom = useTabBarClearance();
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  const boxCountText = t('common.boxCount', { count: page.totalCount });
  const title = page.isSimilar ? t('search.similarMatches') : boxCountText;
  useAnnouncement(title);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [requestKey]);

  return (
    <FlashList
      ref={listRef}
      data={page.results}
      keyExtractor={(result) => result.box.id}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <SearchResultCard result={item} showsSpaceName={showsSpaceName} />
        </View>
      )}
      ListHeaderComponent={
        <Section title={title} detail={page.isSimilar ? boxCountText : undefined} />
      }
      ListHeaderComponentStyle={styles.header}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.list },
  row: { paddingBottom: spacing.list },
});
