import fc from 'fast-check';
import { layoutLabel } from './labelLayout';
import { SHEET_IDS, SHEETS } from './sheets';
import { estimateWidthEm } from './textMetrics';

const QR_ARTWORK = { kind: 'qr', payload: 'box:7f3c1b9e-52d4-4c0a-9a57-0e6b8d2f41c3' };
const ICON_ARTWORK = { kind: 'icon', iconKey: 'gift' };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 40 };

const createTextArbitrary = (maxLength) =>
  fc
    .string({ unit: fc.constantFrom(...'WWmi  -éЖ邮🎄﷽'), maxLength: maxLength - 1, size: 'max' })
    .map((text) => `${text}x`.trim());

const textLabelArbitrary = fc.record({
  artwork: createTextArbitrary(100).map((text) => ({ kind: 'text', text })),
  boxName: createTextArbitrary(60),
  description: createTextArbitrary(300),
});
const graphicLabelArbitrary = fc.record({
  artwork: fc.constantFrom(QR_ARTWORK, ICON_ARTWORK),
  boxName: createTextArbitrary(60),
  description: createTextArbitrary(300),
});

const removeSpaces = (text) => text.replaceAll(' ', '');
const listLineTexts = (label, size) => layoutLabel(label, size).lines.map((line) => line.text);

describe.each(SHEET_IDS)('on %s', (sheetId) => {
  const size = SHEETS[sheetId].labelSize;
  const getPrintedText = (label) => removeSpaces(listLineTexts(label, size).join(''));

  it('keeps every line inside the label', () => {
    fc.assert(
      fc.property(fc.oneof(textLabelArbitrary, graphicLabelArbitrary), (label) => {
        for (const { text, x, y, fontSize, textAnchor } of layoutLabel(label, size).lines) {
          const width = estimateWidthEm(text) * fontSize;
          expect(x + (textAnchor === 'middle' ? width / 2 : width)).toBeLessThan(size.width);
          expect(y - fontSize).toBeGreaterThan(0);
          expect(y + fontSize / 4).toBeLessThan(size.height);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('prints the whole box name', () => {
    fc.assert(
      fc.property(graphicLabelArbitrary, (label) => {
        expect(getPrintedText(label)).toContain(removeSpaces(label.boxName));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('prints the whole text of a text label', () => {
    fc.assert(
      fc.property(textLabelArbitrary, (label) => {
        expect(getPrintedText(label)).toContain(removeSpaces(label.artwork.text));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('prints the start of the contents under a short name', () => {
    const label = { artwork: QR_ARTWORK, boxName: 'Camping gear', description: 'Tent, stove' };

    expect(listLineTexts(label, size)).toContain('Tent, stove');
  });

  it('keeps text at least 30% of the size of an icon away from it', () => {
    const label = { artwork: ICON_ARTWORK, boxName: 'W'.repeat(60), description: 'Tent' };
    const { graphic, lines } = layoutLabel(label, size);
    const [{ x, y, fontSize, textAnchor }] = lines;
    const textOffset = textAnchor === 'start' ? x - graphic.x : y - fontSize - graphic.y;

    expect(textOffset).toBeGreaterThan(1.3 * graphic.size);
  });
});

it('omits a box name that repeats the label text', () => {
  const label = { artwork: { kind: 'text', text: 'TOOLS' }, boxName: 'Tools', description: '' };

  expect(listLineTexts(label, SHEETS.avery5163.labelSize)).toEqual(['TOOLS']);
});

it('joins the lines of the contents with dots', () => {
  const label = { artwork: QR_ARTWORK, boxName: 'Baking', description: 'Tins\r\n\r\nWhisk' };

  expect(listLineTexts(label, SHEETS.avery5163.labelSize)).toEqual(['Baking', 'Tins · Whisk']);
});
