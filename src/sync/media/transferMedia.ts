import { hasErrorCode } from '../../api/apiError';
import {
  confirmUploads,
  selectMediaIdsWithFile,
  selectMediaIdsWithoutFile,
  updateMediaColumns,
} from '../../database/mediaQueries';
import { getImageFileName } from '../../photos/mediaFileNames';
import type { UploadState } from '../../types/records';
import type { CycleContext, SyncContext } from '../syncTypes';
import { runTransfers, type TransferSummary } from './runTransfers';

function clearFileNames({ database }: SyncContext, mediaIds: string[]) {
  return database.runQuery((executor) =>
    updateMediaColumns(executor, mediaIds, { fileName: null }),
  );
}

async function uploadImage(context: CycleContext, mediaId: string) {
  const { api, database, fileStorage, syncEpoch } = context;
  const setUploadState = (uploadState: UploadState) =>
    database.runQuery((executor) => updateMediaColumns(executor, [mediaId], { uploadState }));

  const fileName = getImageFileName(mediaId);
  await setUploadState('uploading');
  try {
    await api.uploadMedia(syncEpoch, mediaId, await fileStorage.readFile(fileName));
    await setUploadState('synced');
  } catch (error) {
    await setUploadState('failed');
    // Either device may have removed the image since the pull.
    if (hasErrorCode(error, 'media_not_referenced')) return;
    if (await fileStorage.hasFile(fileName)) throw error;
    await clearFileNames(context, [mediaId]);
  }
}

async function downloadImage(context: CycleContext, mediaId: string) {
  const { api, database, mediaStore, syncEpoch } = context;
  let jpegBytes: Uint8Array;
  try {
    jpegBytes = await api.downloadMedia(syncEpoch, mediaId);
  } catch (error) {
    // Another device removed the image since the pull.
    if (hasErrorCode(error, 'media_not_found')) return;
    throw error;
  }

  const fileName = await mediaStore.storeDownloadedImage(mediaId, jpegBytes);
  const recordCount = await database.runQuery((executor) =>
    updateMediaColumns(executor, [mediaId], { fileName, uploadState: 'synced' }),
  );
  if (recordCount === 0) await mediaStore.deleteImages([mediaId]);
  else context.onRecordsChanged?.();
}

/** Uploads those of `missingMediaIds` that this device has, then downloads what it lacks. */
export async function transferMedia(
  context: CycleContext,
  missingMediaIds: string[],
): Promise<TransferSummary> {
  const { database } = context;
  await database.runQuery((executor) => confirmUploads(executor, missingMediaIds));
  const uploadIds = await database.runQuery((executor) =>
    selectMediaIdsWithFile(executor, missingMediaIds),
  );
  const uploads = await runTransfers(context, 'upload', uploadIds, (mediaId) =>
    uploadImage(context, mediaId),
  );

  const unavailableIds = new Set(missingMediaIds);
  const absentIds = await database.runQuery(selectMediaIdsWithoutFile);
  const downloadIds = absentIds.filter((mediaId) => !unavailableIds.has(mediaId));
  const downloads = await runTransfers(context, 'download', downloadIds, (mediaId) =>
    downloadImage(context, mediaId),
  );

  return {
    hasMore: uploads.hasMore || downloads.hasMore,
    errors: [...uploads.errors, ...downloads.errors],
  };
}

/** Queues a download for each file that is gone. Android's backup restores only the database. */
export async function queueAbsentFiles(context: SyncContext): Promise<void> {
  // Records are read first, because a file is written before the record that names it.
  const mediaIds = await context.database.runQuery(selectMediaIdsWithFile);
  const fileNames = new Set(await context.fileStorage.listFiles());
  const absentIds = mediaIds.filter((mediaId) => !fileNames.has(getImageFileName(mediaId)));
  if (absentIds.length === 0) return;
  await clearFileNames(context, absentIds);
  context.onRecordsChanged?.();
}
