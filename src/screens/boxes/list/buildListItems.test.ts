import { buildListItems } from './buildListItems';

const garage = { id: 'garage', boxCount: 2 };
const attic = { id: 'attic', boxCount: 1 };
const tent = { id: 'tent', locationId: 'garage' };
const tools = { id: 'tools', locationId: 'garage' };
const books = { id: 'books', locationId: 'attic' };

test('puts each heading above its boxes', () => {
  const items = buildListItems([garage, attic], [tent, tools, books], false);

  expect(items.map((item) => item.key)).toEqual(['garage', 'tent', 'tools', 'attic', 'books']);
});

test('omits later headings while more boxes remain to be loaded', () => {
  const items = buildListItems([garage, attic], [tent], true);

  expect(items.map((item) => item.key)).toEqual(['garage', 'tent']);
});

test('gives a Location without boxes a placeholder row', () => {
  const items = buildListItems([{ id: 'shed', boxCount: 0 }], [], false);

  expect(items.map((item) => item.type)).toEqual(['location', 'emptyLocation']);
});
