import path from 'node:path';
import { listScreenStates, openScreenState } from '../screens/catalogue';
import { createVariantSwitch } from '../screens/variants';
import { test } from '../support/test';
import { outputDirectory, variantNames } from './settings';

for (const state of listScreenStates()) {
  test(state.name, async ({ page, camera }, testInfo) => {
    const applyVariant = await createVariantSwitch(page);
    await applyVariant('dark');
    await openScreenState(state, page, camera);

    for (const variantName of variantNames) {
      const screenshotPath = path.join(outputDirectory, `${state.name}.${variantName}.png`);
      await applyVariant(variantName);
      await page.screenshot({ path: screenshotPath });
      testInfo.annotations.push({ type: 'screenshot', description: screenshotPath });
    }
  });
}
