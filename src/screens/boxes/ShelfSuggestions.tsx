import { SuggestionChips } from '../../components/SuggestionChips';
import { useShelvesQuery } from '../../hooks/useBoxes';

const MAX_SUGGESTION_COUNT = 12;

interface Props {
  locationId: string;
  onSelect: (shelf: string) => void;
}

/** The shelves most recently used in a Location. */
export function ShelfSuggestions({ locationId, onSelect }: Props) {
  const { data: shelves = [] } = useShelvesQuery(locationId);
  return (
    <SuggestionChips suggestions={shelves.slice(0, MAX_SUGGESTION_COUNT)} onSelect={onSelect} />
  );
}
