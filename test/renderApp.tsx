import { render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../App';
import { openRepositoryContext, type RepositoryContext } from '../src/database/repositoryContext';
import { createFakeServices, type FakeServices } from './fakes/appServices';
import type { EntitlementScenario } from './fakes/billing';

interface RenderAppOptions<Seeded> {
  entitlement?: EntitlementScenario;
  /** Replaces the default fakes. Pass an earlier result's `services` to relaunch on that device. */
  services?: Partial<FakeServices>;
  /** Stores records and prepares the fakes before the app starts. */
  seed?: (context: RepositoryContext, services: FakeServices) => Seeded | Promise<Seeded>;
}

/** Starts the whole app on fakes without waiting for a screen. */
export async function launchApp<Seeded>({
  entitlement,
  services: overrides,
  seed,
}: RenderAppOptions<Seeded> = {}) {
  const services = { ...createFakeServices(), ...overrides };
  if (entitlement) services.billing.setScenario(entitlement);
  const context = await openRepositoryContext(services.sqlConnection, services);
  const seeded = (await seed?.(context, services)) as Seeded;

  render(<App services={services} />);
  return { user: userEvent.setup(), services, context, seeded };
}

/** Starts the whole app on fakes and waits for the tab bar. */
export async function renderApp<Seeded>(options: RenderAppOptions<Seeded> = {}) {
  const app = await launchApp(options);
  await screen.findAllByRole('tab');
  return app;
}
