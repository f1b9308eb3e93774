import { compareVersions, type RecordVersion } from '../records/recordVersion';

export const BOX_TEXT_FIELDS = ['name', 'shelf', 'description', 'notes'] as const;

export type BoxTextField = (typeof BOX_TEXT_FIELDS)[number];

export type BoxTextVersion = RecordVersion & Record<BoxTextField, string>;

export interface LostText {
  field: BoxTextField;
  text: string;
  /** Where the losing edit was made. */
  origin: 'thisDevice' | 'otherDevice';
  editedAt: number;
}

interface BoxVersions {
  /** The last version that the server confirmed to this device. */
  base: BoxTextVersion | undefined;
  local: BoxTextVersion;
  remote: BoxTextVersion;
}

/** Returns each text that the losing one of two concurrent edits wrote and the winner lacks. */
export function findLostTexts({ base, local, remote }: BoxVersions): LostText[] {
  const areConcurrent =
    !base || (local.changeId !== base.changeId && compareVersions(remote, base) >= 0);
  if (!areConcurrent) return [];

  const isLocalWinner = compareVersions(local, remote) > 0;
  const [winner, loser] = isLocalWinner ? [local, remote] : [remote, local];
  return BOX_TEXT_FIELDS.filter(
    (field) => ![winner[field], base?.[field], ''].includes(loser[field]),
  ).map((field) => ({
    field,
    text: loser[field],
    origin: isLocalWinner ? 'otherDevice' : 'thisDevice',
    editedAt: loser.updatedAt,
  }));
}
