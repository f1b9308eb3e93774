/** Immutable objects. A key is a UUID that the server generates and writes once. */
export interface MediaStore {
  /** Resolves once the bytes are durable. A reader never sees part of an object. */
  putObject(key: string, bytes: Buffer): Promise<void>;
  /** Returns null if there is no such object. */
  getObject(key: string): Promise<Buffer | null>;
  /** Succeeds if there is no such object. Also deletes a partially written object. */
  deleteObject(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
}

const OBJECT_PATH_PATTERN =
  /^([0-9a-f]{2})[/\\](\1[0-9a-f]{6}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.jpg$/;

/** Every implementation uses this layout, so a directory can be copied into a bucket. */
export function formatObjectPath(key: string): string {
  return `${key.slice(0, 2)}/${key}.jpg`;
}

/** Returns the keys of the paths that `formatObjectPath` produces, and ignores the rest. */
export function parseObjectPaths(paths: string[]): string[] {
  return paths.flatMap((path) => OBJECT_PATH_PATTERN.exec(path)?.[2] ?? []);
}
