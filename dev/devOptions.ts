import { z } from 'zod';
import { ENTITLEMENT_SCENARIOS, STORE_BEHAVIORS } from '../test/fakes/billing';
import { FAKE_BACKEND_FAULTS } from './fakeBackend/createFakeBackend';

export const MAX_GENERATED_BOX_COUNT = 10_000;

/** The values of each option that the dev menu and the URL parameters set. */
export const DEV_OPTION_VALUES = {
  entitlement: ENTITLEMENT_SCENARIOS,
  store: STORE_BEHAVIORS,
  backend: ['server', 'fake'],
  fault: FAKE_BACKEND_FAULTS,
  storage: ['working', 'full', 'unreadable', 'unresponsive'],
  photoLibrary: ['allowed', 'denied'],
} as const;

export const devOptionsSchema = z.strictObject({
  /** What the fake store's account owns. */
  entitlement: z.enum(DEV_OPTION_VALUES.entitlement).default('free'),
  /** How the fake store responds. */
  store: z.enum(DEV_OPTION_VALUES.store).default('succeed'),
  backend: z.enum(DEV_OPTION_VALUES.backend).default('server'),
  /** How the fake backend fails. */
  fault: z.enum(DEV_OPTION_VALUES.fault).default('none'),
  /** How the database and the file storage fail. */
  storage: z.enum(DEV_OPTION_VALUES.storage).default('working'),
  photoLibrary: z.enum(DEV_OPTION_VALUES.photoLibrary).default('allowed'),
  /** Read at launch. Defaults to the dev server on Metro's host. */
  apiUrl: z.url().optional(),
  menu: z.enum(['visible', 'hidden']).default('visible'),
});

export type DevOptions = z.infer<typeof devOptionsSchema>;

/** A named data set, or a number of generated boxes. */
export const sampleSchema = z.union([
  z.enum(['home', 'free', 'longest']),
  z.coerce.number().int().min(1).max(MAX_GENERATED_BOX_COUNT),
]);

export type Sample = z.infer<typeof sampleSchema>;
