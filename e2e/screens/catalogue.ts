import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import { type AppParameters, openApp } from '../support/app';
import type { TestCamera } from '../support/camera';

const STATES_FILE_SUFFIX = 'States.ts';

/** Each `<feature>States.ts` file in this directory exports `states: ScreenState[]`. */
export interface ScreenState {
  /** In kebab case, unique within its feature. */
  name: string;
  parameters?: AppParameters;
  isCameraDenied?: boolean;
  /** Drives the opened app, which is in English, and waits until the state is on screen. */
  reach(fixtures: { page: Page; camera: TestCamera }): Promise<unknown>;
}

/** Returns every state, with its feature prefixed to its name. */
export function listScreenStates(): ScreenState[] {
  const requireModule = createRequire(__filename);
  return readdirSync(__dirname)
    .filter((fileName) => fileName.endsWith(STATES_FILE_SUFFIX))
    .flatMap((fileName) => {
      const feature = fileName.replace(STATES_FILE_SUFFIX, '');
      const states: ScreenState[] = requireModule(`./${fileName}`).states;
      return states.map((state) => ({ ...state, name: `${feature}-${state.name}` }));
    });
}

export async function openScreenState(state: ScreenState, page: Page, camera: TestCamera) {
  if (state.isCameraDenied) {
    await page.context().clearPermissions();
    await page.context().grantPermissions([]);
  }
  await openApp(page, state.parameters);
  await state.reach({ page, camera });
}
