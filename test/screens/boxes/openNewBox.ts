import { seedLocation } from '../../factories';
import { renderApp } from '../../renderApp';
import { fillField, pressButtons } from '../../support/controls';

/** Opens the Box Editor on a valid, unsaved box named "Kitchen 3" in the only Location. */
export async function openNewBox(services = {}) {
  const app = await renderApp({ services, seed: (context) => seedLocation(context) });
  await pressButtons('Put the first box here');
  await fillField('Name', 'Kitchen 3');
  await fillField('Shelf', 'Top shelf');
  return app;
}
