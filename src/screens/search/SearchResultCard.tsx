import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { BoxCard } from '../../components/BoxCard';
import type { SearchField, SearchResult } from '../../database/search/searchResult';
import { HighlightedText } from './HighlightedText';

const SNIPPET_FIELDS: SearchField[] = ['description', 'notes', 'labelText'];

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

  const matchedSnippetFields = matchedFields.filter((field) => SNIPPET_FIELDS.includes(field));
  const isPathMatched = matchedFields.includes('location') || matchedFields.includes('shelf');

  function openBox() {
    Keyboard.dismiss();
    navigation.navigate('BoxDetail', { boxId: box.id });
  }

  // A line that holds a match wraps instead of truncating it away.
  return (
    <BoxCard box={box} onPress={openBox}>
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
      <View style={styles.footer}>
        <View style={styles.path}>
          <AppText
            variant="monoSmall"
            color="textMuted"
            numberOfLines={isPathMatched ? undefined : 2}
          >
            <HighlightedText segments={segments.location} />
            {' › '}
            <HighlightedText segments={segments.shelf} />
          </AppText>
          {showsSpaceName && (
            <AppText variant="monoSmall" color="accentText" numberOfLines={1}>
              {box.spaceName}
            </AppText>
          )}
        </View>
        <Badge label={t(`search.fields.${matchedFields[0]}`)} tone="highlight" />
      </View>
    </BoxCard>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: 2 },
  path: { flex: 1 },
});
