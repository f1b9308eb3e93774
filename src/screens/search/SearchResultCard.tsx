import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { BoxCard } from '../../components/BoxCard';
import type { SearchField, SearchResult } from '../../database/search/searchResult';
import { HighlightedText } from './HighlightedText';

const SNIPPET_FIELDS: SearchField[] = ['description', 'notes', 'labelText'];

/** On a narrower screen, or with enlarged text, the badge moves under the text. */
const MIN_WIDTH_FOR_TRAILING_BADGE = 350;

interface Props {
  result: SearchResult;
  showsSpaceName: boolean;
}

export function SearchResultCard({
  result: { box, matchedFields, segments },
  showsSpaceName,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_TRAILING_BADGE;

  const matchedSnippetFields = matchedFields.filter((field) => SNIPPET_FIELDS.includes(field));
  const isPathMatched = matchedFields.includes('location') || matchedFields.includes('shelf');
  const badge = (
    <Badge
      label={t(`search.fields.${matchedFields[0]}`)}
      tone="highlight"
      style={isNarrow && styles.stackedBadge}
    />
  );

  function openBox() {
    Keyboard.dismiss();
    navigation.navigate('BoxDetail', { boxId: box.id });
  }

  // A line that holds a match wraps instead of truncating it away.
  return (
    <BoxCard box={box} onPress={openBox} trailing={!isNarrow && badge}>
      <AppText variant="heading" numberOfLines={matchedFields.includes('name') ? undefined : 1}>
        <HighlightedText segments={segments.name} />
      </AppText>
      {matchedSnippetFields.map((field) => (
        <AppText key={field} variant="bodySmall" color="textMuted" numberOfLines={2}>
          <HighlightedText segments={segments[field]} isBodyText />
        </AppText>
      ))}
      {matchedSnippetFields.length === 0 && box.description !== '' && (
        <AppText variant="bodySmall" color="textMuted" numberOfLines={1}>
          <HighlightedText segments={segments.description} />
        </AppText>
      )}
      <AppText variant="monoSmall" color="textMuted" numberOfLines={isPathMatched ? undefined : 2}>
        <HighlightedText segments={segments.location} />
        {' › '}
        <HighlightedText segments={segments.shelf} />
      </AppText>
      {showsSpaceName && (
        <AppText variant="monoSmall" color="accentText" numberOfLines={1}>
          {box.spaceName}
        </AppText>
      )}
      {isNarrow && badge}
    </BoxCard>
  );
}

const styles = StyleSheet.create({
  stackedBadge: { alignSelf: 'flex-start', marginTop: 6 },
});
