export const LABEL_METHODS = ['qr', 'visual', 'text'] as const;
export type LabelMethod = (typeof LABEL_METHODS)[number];
export type LabelStatus = LabelMethod | 'none';

export const UPLOAD_STATES = ['local', 'uploading', 'synced', 'failed'] as const;
export type UploadState = (typeof UPLOAD_STATES)[number];

export interface RecordLimits {
  maxSpaceCount: number;
  maxBoxCount: number;
}

export interface RecordCounts {
  spaceCount: number;
  boxCount: number;
}

export interface Space {
  id: string;
  name: string;
  boxCount: number;
}

export interface Location {
  id: string;
  spaceId: string;
  spaceName: string;
  name: string;
  note: string | null;
  boxCount: number;
}

export interface Photo {
  id: string;
  /** Relative to the file storage; null until sync has downloaded the file. */
  fileName: string | null;
  width: number;
  height: number;
}

export interface LabelReference {
  boxId: string;
  method: LabelMethod;
  qrPayload: string | null;
  iconKey: string | null;
  /** The reference image; null for other labels and until sync has downloaded the file. */
  fileName: string | null;
  visualHash: string | null;
  text: string | null;
  normalizedText: string | null;
  updatedAt: number;
}

/** A box without its photo list, as lists, scan candidates and printed labels need it. */
export interface BoxSummary {
  id: string;
  name: string;
  shelf: string;
  description: string;
  notes: string;
  createdAt: number;
  updatedAt: number;
  locationId: string;
  locationName: string;
  spaceId: string;
  spaceName: string;
  /** Thumbnail of the first photo that has a file on this device. */
  thumbnailFileName: string | null;
  label: LabelReference | null;
  labelStatus: LabelStatus;
}

export interface Box extends BoxSummary {
  photos: Photo[];
}

/** Selects the boxes that satisfy every given property; `{}` selects all. */
export interface BoxFilter {
  spaceId?: string;
  locationId?: string;
  boxIds?: string[];
}
