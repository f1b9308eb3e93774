import { listLabels } from '../../../src/database/labelRepository';
import { seedBox } from '../../factories';
import { renderApp } from '../../renderApp';
import { pressButtons, pressControl } from '../../support/controls';
import { findButton, seedLabelledBoxes } from '../scan/support';

/** Opens Show Label on `methodName` for the box "Cables", which has `label` or none. */
export async function openShowLabel(methodName, label) {
  const app = await renderApp({
    async seed(context) {
      await seedLabelledBoxes(context);
      return seedBox(context, { name: 'Cables', label });
    },
  });

  async function getStoredLabel() {
    return (await listLabels(app.context)).find(({ boxId }) => boxId === app.seeded);
  }

  async function waitForSavedLabel() {
    await findButton('Show Label');
    return getStoredLabel();
  }

  await pressButtons(/^Cables/, 'Show Label');
  await pressControl('radio', methodName);
  return { ...app, getStoredLabel, waitForSavedLabel };
}
