export interface RecordVersion {
  updatedAt: number;
  changeId: string;
}

/** Positive when `left` wins, negative when `right` wins, and 0 for the same version. */
export function compareVersions(left: RecordVersion, right: RecordVersion): number {
  if (left.updatedAt !== right.updatedAt) return left.updatedAt - right.updatedAt;
  if (left.changeId === right.changeId) return 0;
  return left.changeId > right.changeId ? 1 : -1;
}
