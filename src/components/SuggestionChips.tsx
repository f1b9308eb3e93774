import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

interface Props {
  suggestions: string[];
  onSelect: (suggestion: string) => void;
}

/** Values that fill the text field above with one tap. */
export function SuggestionChips({ suggestions, onSelect }: Props) {
  if (suggestions.length === 0) return null;
  return (
    <ChipRow>
      {suggestions.map((suggestion) => (
        <Chip key={suggestion} label={suggestion} onPress={() => onSelect(suggestion)} />
      ))}
    </ChipRow>
  );
}
