import type { components } from './schema';

type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type EmailLanguage = NonNullable<Schemas['SignInCodeRequest']['language']>;
export type ErrorResponse = Schemas['ErrorResponse'];
export type PullResponse = Schemas['PullResponse'];
export type PurchaseProof = Schemas['PurchaseProof'];
export type PushRequest = Schemas['PushRequest'];
export type PushResponse = Schemas['PushResponse'];
export type PushResult = Schemas['PushResult'];
export type RejectionCode = Schemas['RejectionCode'];
export type ServerErrorCode = Schemas['ErrorCode'];
export type SyncRecord = Schemas['SyncRecord'];

export type RecordType = SyncRecord['type'];
export type RecordOfType<Type extends RecordType> = Extract<SyncRecord, { type: Type }>;
