import { useTranslation } from 'react-i18next';
import { SuggestionChips } from '../../../components/SuggestionChips';
import { useLocationsQuery } from '../../../hooks/useLocations';

const SUGGESTION_KEYS = ['garage', 'attic', 'basement', 'cupboard', 'shed'] as const;

interface Props {
  spaceId: string;
  onSelect: (name: string) => void;
}

/** Common Location names that the Space does not have yet. */
export function LocationNameSuggestions({ spaceId, onSelect }: Props) {
  const { t } = useTranslation();
  const { data: locations = [] } = useLocationsQuery(spaceId);
  const suggestions = SUGGESTION_KEYS.map((key) => t(`boxes.location.suggestions.${key}`)).filter(
    (name) => !locations.some((location) => location.name === name),
  );
  return <SuggestionChips suggestions={suggestions} onSelect={onSelect} />;
}
