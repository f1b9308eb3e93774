import type { Page } from '@playwright/test';
import { fillField, openTab, pressButton } from '../support/controls';

export async function openScan(page: Page) {
  await openTab(page, 'Scan');
}

/** Opens Show Label from the Boxes tab. */
export async function openShowLabel(
  page: Page,
  boxName: string,
  method?: 'QR' | 'Outline/Icon' | 'Text',
) {
  await pressButton(page, new RegExp(`^${boxName}`));
  await pressButton(page, 'Show Label');
  if (method) await page.getByRole('radio', { name: method, exact: true }).click();
}

/** Saves the first label of a box and returns to the Boxes tab. */
export async function saveLabel(page: Page) {
  await pressButton(page, 'Use this label');
  await page.getByRole('button', { name: 'Show Label' }).waitFor();
  await pressButton(page, 'Back');
}

export function screenshotQrLabel(page: Page) {
  return page.getByRole('img', { name: /^QR label/ }).screenshot();
}

export async function pickLibraryPhoto(page: Page, png: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a photo');
  await (await fileChooser).setFiles({ name: 'label.png', mimeType: 'image/png', buffer: png });
}

export async function submitTypedLabel(page: Page, text: string) {
  await pressButton(page, 'Type the label');
  await fillField(page, 'Label text', text);
  await pressButton(page, 'Find the box');
}

export function getCandidates(page: Page) {
  return page.getByRole('dialog').getByRole('button', { name: /%$/ });
}
