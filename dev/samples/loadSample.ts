import { Asset } from 'expo-asset';
import { insertBoxes } from '../../src/database/boxRepository';
import { runEditTransaction } from '../../src/database/editTransaction';
import { addMissingQrLabels } from '../../src/database/labelRepository';
import {
  openRepositoryContext,
  type RepositoryContext,
} from '../../src/database/repositoryContext';
import { listSpaces } from '../../src/database/spaceRepository';
import type { AppServices } from '../../src/services/appServices';
import { seedBox, seedLocation, seedSpace } from '../../test/factories';
import type { Sample } from '../devOptions';
import { generateBoxes, generateLocationNames } from './generatedBoxes';
import { FREE_SAMPLE, HOME_SAMPLE } from './home';
import { LONGEST_SAMPLE } from './longest';
import type { SampleSpace } from './sampleRecords';

const SPACES_BY_SAMPLE = { home: HOME_SAMPLE, free: FREE_SAMPLE, longest: LONGEST_SAMPLE };

const requirePhoto = require.context('./photos', false, /\.jpg$/);

async function loadPhoto(photoName: string) {
  const asset = await Asset.fromModule(requirePhoto(`./${photoName}.jpg`)).downloadAsync();
  return { uri: asset.localUri ?? asset.uri };
}

async function hasSpace(context: RepositoryContext, name: string) {
  return (await listSpaces(context)).some((space) => space.name === name);
}

async function addSampleSpace(context: RepositoryContext, { name, locations }: SampleSpace) {
  if (await hasSpace(context, name)) return;
  const spaceId = await seedSpace(context, { name });
  for (const { boxes, ...locationFields } of locations) {
    const locationId = await seedLocation(context, { spaceId, ...locationFields });
    for (const { photos: photoNames = [], ...boxFields } of boxes) {
      const photos = await Promise.all(photoNames.map(loadPhoto));
      await seedBox(context, { locationId, photos, ...boxFields });
    }
  }
}

async function addGeneratedSpace(context: RepositoryContext, boxCount: number) {
  const name = `Warehouse ${boxCount}`;
  if (await hasSpace(context, name)) return;
  const spaceId = await seedSpace(context, { name });
  const locationIds: string[] = [];
  for (const locationName of generateLocationNames(boxCount)) {
    locationIds.push(await seedLocation(context, { spaceId, name: locationName }));
  }
  const boxIds = await runEditTransaction(context, (transaction) =>
    insertBoxes(transaction, generateBoxes(boxCount, locationIds)),
  );
  await addMissingQrLabels(context, boxIds);
}

/** Adds each Space of `sample` unless one of its name exists. The app must not be mounted. */
export async function loadSample(services: AppServices, sample: Sample) {
  const context = await openRepositoryContext(await services.openSqlConnection(), services);
  if (typeof sample === 'number') return addGeneratedSpace(context, sample);
  for (const space of SPACES_BY_SAMPLE[sample]) await addSampleSpace(context, space);
}
