import { seedSpace } from '../../test/factories';
import { readRow, updateRow } from '../../test/support/storedRows';
import { openTestContext } from '../../test/support/testContext';
import { spaces } from './schema';
import { updateSpace } from './spaceRepository';
import { syncState } from './syncSchema';

let context;
let original;

async function renameSpace() {
  await updateSpace(context, original.id, { name: 'Unit 14' });
  return readRow(context, spaces, original.id);
}

beforeEach(async () => {
  context = await openTestContext();
  original = await readRow(context, spaces, await seedSpace(context));
});

it('stamps a new record with the current time and marks it dirty', () => {
  expect(original).toMatchObject({ updatedAt: context.clock.currentTime, dirty: true });
});

it('marks an edited record dirty under a new change id', async () => {
  await updateRow(context, spaces, original.id, { dirty: false });

  const edited = await renameSpace();

  expect(edited.dirty).toBe(true);
  expect(edited.changeId).not.toBe(original.changeId);
});

it('adds the known server offset to the clock', async () => {
  await context.database.runQuery((executor) =>
    executor.insert(syncState).values({ id: 1, serverOffsetMs: 90_000 }),
  );

  expect((await renameSpace()).updatedAt).toBe(context.clock.currentTime + 90_000);
});

it('raises updatedAt when the clock went back', async () => {
  context.clock.currentTime -= 3_600_000;

  expect((await renameSpace()).updatedAt).toBe(original.updatedAt + 1);
});
