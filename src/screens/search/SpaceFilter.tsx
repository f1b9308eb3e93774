import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import type { Space } from '../../types/records';

interface Props {
  spaces: Space[];
  /** Undefined selects all Spaces. */
  selectedSpaceId: string | undefined;
  onSelect: (spaceId: string | undefined) => void;
}

export function SpaceFilter({ spaces, selectedSpaceId, onSelect }: Props) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <Chip
        label={t('common.allSpaces')}
        isSelected={selectedSpaceId === undefined}
        onPress={() => onSelect(undefined)}
      />
      {spaces.map((space) => (
        <Chip
          key={space.id}
          label={space.name}
          isSelected={space.id === selectedSpaceId}
          onPress={() => onSelect(space.id)}
        />
      ))}
    </ChipRow>
  );
}
