import { PRO_RECORD_LIMITS } from '../src/config/limits';
import { createBox } from '../src/database/boxRepository';
import type { BoxInput, LabelInput, LocationInput } from '../src/database/inputSchemas';
import { saveLabel } from '../src/database/labelRepository';
import { createLocation, listLocations } from '../src/database/locationRepository';
import type { RepositoryContext } from '../src/database/repositoryContext';
import { createSpace, listSpaces } from '../src/database/spaceRepository';

// Each factory writes through the repositories, without limits, and returns the new id.

export function seedSpace(context: RepositoryContext, { name = 'Maple Street' } = {}) {
  return createSpace(context, { name }, PRO_RECORD_LIMITS);
}

/** Without `spaceId`, uses the first Space and creates it if there is none. */
export async function seedLocation(
  context: RepositoryContext,
  { spaceId, ...overrides }: Partial<LocationInput> & { spaceId?: string } = {},
) {
  spaceId ??= (await listSpaces(context))[0]?.id ?? (await seedSpace(context));
  return createLocation(context, spaceId, { name: 'Garage', note: '', ...overrides });
}

export function buildBoxInput(overrides: Partial<BoxInput> & { locationId: string }): BoxInput {
  return {
    name: 'Camping gear',
    shelf: 'Top shelf',
    description: '',
    notes: '',
    photos: [],
    ...overrides,
  };
}

/** Without `locationId`, uses the first Location and creates it if there is none. */
export async function seedBox(
  context: RepositoryContext,
  { locationId, label, ...overrides }: Partial<BoxInput> & { label?: LabelInput } = {},
) {
  locationId ??= (await listLocations(context))[0]?.id ?? (await seedLocation(context));
  const boxId = await createBox(
    context,
    buildBoxInput({ locationId, ...overrides }),
    PRO_RECORD_LIMITS,
  );
  if (label) await saveLabel(context, boxId, label);
  return boxId;
}
