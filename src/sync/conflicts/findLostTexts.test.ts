import { findLostTexts } from './findLostTexts';

function buildVersion(updatedAt, description) {
  const texts = { name: 'Camping gear', shelf: 'Top shelf', description, notes: '' };
  return { updatedAt, changeId: `change-${updatedAt}`, ...texts };
}

const base = buildVersion(2, 'Tent');

it.each([
  ['both edits wrote the same text', buildVersion(3, 'Lamp'), buildVersion(4, 'Lamp')],
  ['the loser left the field unchanged', buildVersion(3, 'Tent'), buildVersion(4, 'Lamp')],
  ['the loser cleared the field', buildVersion(3, ''), buildVersion(4, 'Lamp')],
  ['the local box has no unsent edit', base, buildVersion(4, 'Lamp')],
  ['the remote version precedes the base', buildVersion(3, 'Lamp'), buildVersion(1, 'Pegs')],
])('returns nothing when %s', (_condition, local, remote) => {
  expect(findLostTexts({ base, local, remote })).toEqual([]);
});

it('returns every differing text of the loser when there is no base', () => {
  const versions = { local: buildVersion(3, 'Tent'), remote: buildVersion(4, 'Lamp') };

  expect(findLostTexts({ base: undefined, ...versions })).toEqual([
    { field: 'description', text: 'Tent', origin: 'thisDevice', editedAt: 3 },
  ]);
});
