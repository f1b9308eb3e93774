import type { Box } from '../../../src/types/records';

/** What the users did, in real-time order. It is independent of versions and of the engine. */
export function createEditLog() {
  return {
    /** Each box as its last editor saw it after the edit; null if that edit deleted it. */
    boxes: new Map<string, Box | null>(),
    /** The last name of each Space and Location; null if the last edit deleted it. */
    containerNames: new Map<string, string | null>(),
    /** The image file of the last label registered for each box. */
    labelFileNames: new Map<string, string | null>(),
    /** The box of each photo that was added and that no device removed. */
    photoBoxIds: new Map<string, string>(),
    /** Boxes that any device deleted at any time. */
    deletedBoxIds: new Set<string>(),
    /** The box of each typed text that no user has seen and then typed over. */
    textBoxIds: new Map<string, string>(),
  };
}

export type EditLog = ReturnType<typeof createEditLog>;
