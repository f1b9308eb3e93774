import type { LabelInput } from '../../src/database/inputSchemas';
import { BUILT_IN_ICONS, type BuiltInIconKey } from '../../src/matching/builtInIcons';

export interface SampleBox {
  name: string;
  shelf: string;
  description: string;
  notes?: string;
  /** Names of Fluent Emoji, each rendered to a file in `photos/`. */
  photos?: string[];
  label?: LabelInput;
}

export interface SampleLocation {
  name: string;
  note?: string;
  boxes: SampleBox[];
}

export interface SampleSpace {
  name: string;
  locations: SampleLocation[];
}

export const QR_LABEL: LabelInput = { method: 'qr' };

export function createIconLabel(iconKey: BuiltInIconKey): LabelInput {
  return { method: 'visual', iconKey, visualHash: BUILT_IN_ICONS[iconKey].hash };
}

export function createTextLabel(text: string): LabelInput {
  return { method: 'text', text };
}
