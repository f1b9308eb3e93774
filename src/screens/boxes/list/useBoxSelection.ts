import { useState } from 'react';
import { useHiddenTabBar } from '../../../navigation/useHiddenTabBar';
import { useServices } from '../../../services/ServicesProvider';

export interface BoxSelection {
  isActive: boolean;
  boxIds: ReadonlySet<string>;
  /** Enters selection mode with exactly `boxIds` selected. */
  selectBoxes: (boxIds: string[]) => void;
  /** Enters selection mode if necessary. */
  toggleBox: (boxId: string) => void;
  exitSelection: () => void;
}

export function useBoxSelection(): BoxSelection {
  const { haptics } = useServices();
  const [boxIds, setBoxIds] = useState<ReadonlySet<string> | null>(null);
  const isActive = boxIds !== null;
  const exitSelection = () => setBoxIds(null);

  useHiddenTabBar(isActive);

  function toggleBox(boxId: string) {
    haptics.playFeedback('selection');
    setBoxIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (nextIds.has(boxId)) nextIds.delete(boxId);
      else nextIds.add(boxId);
      return nextIds;
    });
  }

  return {
    isActive,
    boxIds: boxIds ?? new Set(),
    selectBoxes: (selectedIds) => setBoxIds(new Set(selectedIds)),
    toggleBox,
    exitSelection,
  };
}
