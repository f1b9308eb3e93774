import type { BoxInput } from '../../../database/inputSchemas';
import type { SettingsStorage } from '../../../services/settingsStorage';

// Android can destroy the app while the system camera or photo picker is in front of it.

const DRAFT_KEY = 'boxDraft';

export type DraftTarget = { boxId: string } | { spaceId: string };

interface StoredDraft {
  target: DraftTarget;
  values: BoxInput;
}

/** Keeps `draft` in storage for as long as `operation` runs. */
export async function runWithStoredDraft<Result>(
  storage: SettingsStorage,
  draft: StoredDraft,
  operation: () => Promise<Result>,
): Promise<Result> {
  await storage.setItem(DRAFT_KEY, JSON.stringify(draft));
  try {
    return await operation();
  } finally {
    await storage.removeItem(DRAFT_KEY);
  }
}

/** Removes and returns the draft of an interrupted edit. */
export async function takeStoredDraft(storage: SettingsStorage): Promise<StoredDraft | null> {
  const json = await storage.getItem(DRAFT_KEY);
  if (json === null) return null;
  await storage.removeItem(DRAFT_KEY);
  return JSON.parse(json);
}
