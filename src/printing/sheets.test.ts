import { getPositionBounds, getPositionCount } from './pagination';
import { getRegionPaperId, MM, PAPER_SIZES, SHEET_IDS, SHEETS } from './sheets';

describe.each(SHEET_IDS)('%s', (sheetId) => {
  const sheet = SHEETS[sheetId];

  it('is centred on its paper within 1 mm', () => {
    const paperSize = PAPER_SIZES[sheet.paperId];
    const last = getPositionBounds(sheet, getPositionCount(sheet) - 1);
    const offsetX = (sheet.origin.x + last.x + last.width - paperSize.width) / 2;
    const offsetY = (sheet.origin.y + last.y + last.height - paperSize.height) / 2;

    expect(Math.hypot(offsetX, offsetY)).toBeLessThan(1 * MM);
  });

  it('has no overlapping labels', () => {
    expect(sheet.pitch.x).toBeGreaterThanOrEqual(sheet.labelSize.width);
    expect(sheet.pitch.y).toBeGreaterThanOrEqual(sheet.labelSize.height);
  });
});

it.each([
  ['US', 'letter'],
  ['MX', 'letter'],
  ['DE', 'a4'],
  [null, 'a4'],
])('maps region %s to %s', (regionCode, expectedPaperId) => {
  expect(getRegionPaperId(regionCode)).toBe(expectedPaperId);
});
