import { serializeBoxes } from './serializeBoxes';

const box = {
  spaceName: 'München',
  locationName: 'Garage',
  shelf: 'Top',
  name: 'Tools',
  description: 'Saw',
  notes: '',
  labelStatus: 'qr',
  updatedAt: Date.UTC(2027, 0, 2, 3, 4, 5),
};

async function serializeToText(overrides = {}) {
  return Buffer.from(await serializeBoxes([{ ...box, ...overrides }])).toString('utf8');
}

it('writes a byte order mark, the header and one row a box, with CRLF', async () => {
  expect(await serializeToText()).toBe(
    '\ufeffspace,location,shelf,name,description,notes,labelMethod,updatedAt\r\n' +
      'München,Garage,Top,Tools,Saw,,qr,2027-01-02T03:04:05.000Z\r\n',
  );
});

it.each([
  ['Saw, drill', '"Saw, drill"'],
  ['12" ruler', '"12"" ruler"'],
  ['Saw\nDrill', '"Saw\nDrill"'],
  ['=1+1', `"'=1+1"`],
  ['=1+1\n2', `"'=1+1\n2"`],
  ['+49 89', `"'+49 89"`],
  ['- socks', `"'- socks"`],
  ['@home', `"'@home"`],
  ["'=1+1", `"''=1+1"`],
  ["'90s toys", "'90s toys"],
  ['007', '007'],
])('writes %j as %j', async (description, expectedCell) => {
  expect(await serializeToText({ description })).toContain(`,Tools,${expectedCell},,qr,`);
});
