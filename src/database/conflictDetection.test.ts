import { buildBoxInput } from '../../test/factories';
import { openTestContext } from '../../test/support/testContext';
import { saveConflicts } from './conflictDetection';
import { boxConflicts } from './syncSchema';

function buildVersion(description) {
  return { ...buildBoxInput({ locationId: 'garage', description }), updatedAt: 1 };
}

const base = buildVersion('Tent');
const winner = buildVersion('Lamp');

/** Returns the texts that are kept after `winner` has overwritten each of `losingEdits`. */
async function listKeptTexts(...losingEdits) {
  const { database } = await openTestContext();
  const conflicts = await database.runQuery(async (executor) => {
    for (const losingEdit of losingEdits) {
      await saveConflicts(executor, 'box', {
        base,
        winner,
        loserOrigin: 'thisDevice',
        ...losingEdit,
      });
    }
    return executor.select().from(boxConflicts);
  });
  return conflicts.map((conflict) => conflict.text);
}

it.each([
  ['wrote the same text as the winner', 'Lamp'],
  ['left the field unchanged', 'Tent'],
  ['cleared the field', ''],
])('keeps nothing when the loser %s', async (_condition, description) => {
  expect(await listKeptTexts({ loser: buildVersion(description) })).toEqual([]);
});

it('keeps every differing value when there is no base', async () => {
  expect(await listKeptTexts({ base: undefined, loser: base })).toEqual(['Tent']);
});

it('keeps one copy of a value that loses twice', async () => {
  const loser = buildVersion('Stove');

  expect(await listKeptTexts({ loser }, { loser })).toEqual(['Stove']);
});
