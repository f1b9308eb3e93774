import { selectMediaIds } from './mediaQueries';
import type { RepositoryContext } from './repositoryContext';

/** Deletes image files that no live record names, such as those of a save that was interrupted. */
export function deleteOrphanedMedia({ database, mediaStore }: RepositoryContext): Promise<void> {
  return mediaStore.deleteOrphanedImages(() => database.runQuery(selectMediaIds));
}
