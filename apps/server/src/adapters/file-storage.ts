import type { Readable } from 'node:stream';

/** Each method rejects with `service_unavailable` when the storage fails. */
export interface FileStorage {
  /** Resolves once the bytes are durable. A reader never sees a partial file. */
  write(fileKey: string, content: Uint8Array): Promise<void>;
  /** Resolves to `undefined` when the file does not exist. */
  openReadStream(fileKey: string): Promise<Readable | undefined>;
  /** Removes one file, or every file under a key prefix such as `org/{orgId}`. */
  remove(fileKeyOrPrefix: string): Promise<void>;
}
