import { StyleSheet, Text } from 'react-native';
import type { TextSegment } from '../../database/search/highlight';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';
import { fontFamilies } from '../../theme/typography';

interface Props {
  segments: TextSegment[];
  /** Also sets matches in the bold body font. */
  isBodyText?: boolean;
}

/** Inline text for use inside an `AppText`, whose style it inherits. */
export function HighlightedText({ segments, isBodyText }: Props) {
  const styles = useStyles(createStyles);
  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} testID="search-match" style={[styles.match, isBodyText && styles.bold]}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    match: { color: colors.onAccent, backgroundColor: colors.highlight, borderRadius: 3 },
    bold: { fontFamily: fontFamilies.bodyBold },
  });
}
