import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/test';
import { listScreenStates, openScreenState } from './catalogue';
import { createVariantSwitch } from './variants';

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

for (const state of listScreenStates()) {
  test(`${state.name} has no serious accessibility violation`, async ({ page, camera }) => {
    const applyVariant = await createVariantSwitch(page);
    await openScreenState(state, page, camera);

    for (const variantName of ['dark', 'light'] as const) {
      await applyVariant(variantName);
      expect.soft(await listSeriousViolations(page), `${variantName} theme`).toEqual([]);
    }
  });
}
