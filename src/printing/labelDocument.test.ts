import { MAX_LABEL_COUNT, renderLabelDocument } from './labelDocument';
import { SHEETS } from './sheets';

const label = { artwork: { kind: 'text', text: 'KITCHEN' }, boxName: 'Baking', description: '' };
const buildJob = (overrides) => ({
  labels: [label],
  sheet: SHEETS.plainA4,
  startIndex: 0,
  ...overrides,
});

it('escapes markup in the label text, the name and the contents', async () => {
  const labels = [{ artwork: { kind: 'text', text: '<i>' }, boxName: '<b>&', description: '&lt;' }];

  const { html } = await renderLabelDocument(buildJob({ labels }));

  const texts = [...html.matchAll(/<text [^>]*>(.*?)<\/text>/g)].map((match) => match[1]);
  expect(texts).toEqual(['&lt;i&gt;', '&lt;b&gt;&amp;', '&amp;lt;']);
});

it.each([
  ['averyL7160', { width: 595, height: 842 }],
  ['avery5160', { width: 612, height: 792 }],
])('returns the page size of %s', async (sheetId, expectedSize) => {
  const { pageSize } = await renderLabelDocument(buildJob({ sheet: SHEETS[sheetId] }));

  expect(pageSize).toEqual(expectedSize);
});

it('draws crop marks on plain paper only', async () => {
  const plain = await renderLabelDocument(buildJob({ sheet: SHEETS.plainA4 }));
  const stickers = await renderLabelDocument(buildJob({ sheet: SHEETS.averyL7160 }));

  expect(plain.html).toContain('stroke');
  expect(stickers.html).not.toContain('stroke');
});

it('rejects more than the maximum number of labels', async () => {
  const job = buildJob({ labels: Array(MAX_LABEL_COUNT + 1).fill(label) });

  await expect(renderLabelDocument(job)).rejects.toThrow(RangeError);
});

it('reports progress after each page', async () => {
  const onProgress = jest.fn();

  await renderLabelDocument(buildJob({ labels: Array(7).fill(label) }), onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([
    { renderedPageCount: 1, pageCount: 2 },
    { renderedPageCount: 2, pageCount: 2 },
  ]);
});
