import type { Tone } from '../theme/theme';
import type { LabelMethod } from '../types/records';
import type { IconName } from './Icon';

export const LABEL_METHOD_APPEARANCE: Record<LabelMethod, { icon: IconName; tone: Tone }> = {
  qr: { icon: 'qr-code', tone: 'accent' },
  visual: { icon: 'shapes', tone: 'primary' },
  text: { icon: 'text', tone: 'highlight' },
};
