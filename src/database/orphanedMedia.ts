import { and, isNotNull } from 'drizzle-orm';
import { isLive } from './conditions';
import type { QueryExecutor } from './database';
import type { RepositoryContext } from './repositoryContext';
import { labelReferences, photos } from './schema';

async function selectReferencedMediaIds(executor: QueryExecutor): Promise<string[]> {
  const photoRows = await executor
    .select({ mediaId: photos.id })
    .from(photos)
    .where(isLive(photos));
  const labelRows = await executor
    .select({ mediaId: labelReferences.referenceImageId })
    .from(labelReferences)
    .where(and(isNotNull(labelReferences.referenceImageId), isLive(labelReferences)));
  return [...photoRows, ...labelRows].flatMap((row) => row.mediaId ?? []);
}

/** Deletes image files that no live record names, such as those of a save that was interrupted. */
export function deleteOrphanedMedia({ database, mediaStore }: RepositoryContext): Promise<void> {
  return mediaStore.deleteOrphanedImages(() => database.runQuery(selectReferencedMediaIds));
}
