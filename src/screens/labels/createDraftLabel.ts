import type { LabelArtwork, PrintableLabel } from '../../types/printableLabel';
import type { BoxSummary } from '../../types/records';

/** Returns the label that `box` would have with `artwork`, saved or not. */
export function createDraftLabel(box: BoxSummary, artwork: LabelArtwork): PrintableLabel {
  return { artwork, boxName: box.name, description: box.description };
}
