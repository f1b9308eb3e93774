import { createPrintableLabel } from './boxLabel';

const QR_ARTWORK = { kind: 'qr', payload: 'box:1234' };

it.each([
  ['no label', null, QR_ARTWORK],
  ['a QR label', { method: 'qr' }, QR_ARTWORK],
  ['a photographed label', { method: 'visual', iconKey: null }, QR_ARTWORK],
  ['an icon of a newer app version', { method: 'visual', iconKey: 'unknown' }, QR_ARTWORK],
  ['a built-in icon', { method: 'visual', iconKey: 'gift' }, { kind: 'icon', iconKey: 'gift' }],
  ['a text label', { method: 'text', text: 'KITCHEN 2' }, { kind: 'text', text: 'KITCHEN 2' }],
])('selects the artwork of a box with %s', (_description, label, expectedArtwork) => {
  const box = { id: '1234', name: 'Baking', description: 'Tins', label };

  expect(createPrintableLabel(box).artwork).toEqual(expectedArtwork);
});
