import type { BuiltInIconKey } from '../matching/builtInIcons';

/** The part of a label that the camera recognises. */
export type LabelArtwork =
  | { kind: 'qr'; payload: string }
  | { kind: 'icon'; iconKey: BuiltInIconKey }
  | { kind: 'text'; text: string };

/** Everything drawn on a label. The Location is omitted because it changes when a box moves. */
export interface PrintableLabel {
  artwork: LabelArtwork;
  boxName: string;
  description: string;
}
