import { isBuiltInIconKey } from '../matching/builtInIcons';
import { createQrPayload } from '../matching/qrPayload';
import type { LabelArtwork, PrintableLabel } from '../types/printableLabel';
import type { BoxSummary } from '../types/records';

export function createPrintableLabel(box: BoxSummary): PrintableLabel {
  return { artwork: selectArtwork(box), boxName: box.name, description: box.description };
}

/** A QR code finds its box whichever label is registered, so it replaces one that cannot print. */
function selectArtwork({ id, label }: BoxSummary): LabelArtwork {
  if (label?.text) return { kind: 'text', text: label.text };
  if (isBuiltInIconKey(label?.iconKey)) return { kind: 'icon', iconKey: label.iconKey };
  return { kind: 'qr', payload: createQrPayload(id) };
}

export function hasPhotographedLabel({ label }: BoxSummary): boolean {
  return label?.method === 'visual' && !isBuiltInIconKey(label.iconKey);
}
