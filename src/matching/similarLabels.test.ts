import { createLabelIndex } from './labelIndex';
import { findSimilarLabels } from './similarLabels';

const createTextLabel = (boxId, normalizedText) => ({ boxId, visualHash: null, normalizedText });
const createVisualLabel = (boxId, visualHash) => ({ boxId, visualHash, normalizedText: null });

test('distinguishes identical text from contained and similar text', () => {
  const index = createLabelIndex(
    [],
    [
      createTextLabel('similar', 'KITCHEN 3'),
      createTextLabel('contained', 'KITCHEN'),
      createTextLabel('same', 'KITCHEN 2'),
      createTextLabel('unrelated', 'GARAGE'),
    ],
  );
  expect(findSimilarLabels(index, createTextLabel('new', 'KITCHEN 2'))).toEqual([
    { boxId: 'same', isIdentical: true },
    { boxId: 'contained', isIdentical: false },
    { boxId: 'similar', isIdentical: false },
  ]);
});

test('distinguishes an identical hash from a near one', () => {
  const index = createLabelIndex(
    [],
    [createVisualLabel('near', '00000000000000ff'), createVisualLabel('same', '000000000000000f')],
  );
  expect(findSimilarLabels(index, createVisualLabel('new', '000000000000000f'))).toEqual([
    { boxId: 'same', isIdentical: true },
    { boxId: 'near', isIdentical: false },
  ]);
});

test('ignores the label being replaced', () => {
  const label = createTextLabel('box', 'KITCHEN 2');
  expect(findSimilarLabels(createLabelIndex([], [label]), label)).toEqual([]);
});

test('returns more boxes than a scan lists', () => {
  const labels = Array.from({ length: 12 }, (_, index) => createTextLabel(`box-${index}`, 'TOYS'));
  expect(findSimilarLabels(createLabelIndex([], labels), labels[0])).toHaveLength(11);
});
