import type { ApiClient } from '../api/apiClient';
import type { RepositoryContext } from '../database/repositoryContext';
import type { PurchaseProof } from '../services/billing';
import type { FileStorage } from '../services/fileStorage';
import type { TokenStorage } from '../services/tokenStorage';

/**
 * Why sync requires user action. `proEnded` and `cloudCopyDeleted` turn it off and `signInRequired`
 * pauses it. Under `storageLimit` cycles continue, so that deletions can free space.
 */
export type SyncStopReason = 'signInRequired' | 'proEnded' | 'cloudCopyDeleted' | 'storageLimit';

/**
 * Why the last cycle failed. `rejected`: the server refused some records or files and stored the
 * rest. `device`: the local database or file storage failed.
 */
export type SyncErrorKind = 'unreachable' | 'server' | 'rejected' | 'device';

export interface SyncState {
  /** Null when signed out. */
  userId: string | null;
  email: string | null;
  /** The account that the local records were last synced with. */
  ownerEmail: string | null;
  enabled: boolean;
  status: 'off' | 'idle' | 'syncing' | 'error';
  stopReason: SyncStopReason | null;
  lastError: SyncErrorKind | null;
  lastPushAt: number | null;
  lastPullAt: number | null;
  /** Spaces, Locations and boxes with unsent edits. A photo or label counts as its box. */
  pendingChangeCount: number;
  /** Images that the server has not received. */
  pendingUploadCount: number;
}

export interface SyncProgress {
  phase: 'pull' | 'push' | 'upload' | 'download';
  completedCount: number;
  /** Null for a pull, whose size is unknown until its last page. */
  totalCount: number | null;
}

/**
 * `incomplete`: the cycle succeeded and left work for the next one. `failed`: retry with backoff.
 * `stopped`: sync is off or paused.
 */
export type CycleResult = 'complete' | 'incomplete' | 'failed' | 'stopped';

export interface SyncContext extends RepositoryContext {
  apiBaseUrl: string;
  fetch: typeof fetch;
  fileStorage: FileStorage;
  tokenStorage: TokenStorage;
  /** Resolves to null without an active purchase; rejects when the store is unreachable. */
  getPurchaseProof(): Promise<PurchaseProof | null>;
  onStateChanged?(): void;
  /** Called for every stored page or file that changed what the repositories return. */
  onRecordsChanged?(): void;
  onProgress?(progress: SyncProgress): void;
}

export interface CycleContext extends SyncContext {
  api: ApiClient;
  syncEpoch: string;
}
