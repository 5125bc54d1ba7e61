import { mapValues } from 'es-toolkit';
import { Unzip, UnzipInflate, zipSync } from 'fflate';

const MAX_UNPACKED_BYTES = 25 * 1024 * 1024;
// Deflate expands data at most 1,032 times, so one chunk exceeds the limit by at most 4 MB.
const CHUNK_BYTES = 4096;

/** The XML files of a workbook. */
export type XmlByPath = Record<string, string>;

/** Returns `undefined` above the limit. Counts the bytes as they are produced, because an archive can misstate its sizes. */
export function unpackWithinLimit(archive: Uint8Array): XmlByPath | undefined {
  const chunksByPath = new Map<string, Uint8Array[]>();
  let byteCount = 0;
  const unzip = new Unzip((file) => {
    if (!/\.(xml|rels)$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    chunksByPath.set(file.name, chunks);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      byteCount += chunk.length;
      chunks.push(chunk);
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < archive.length; offset += CHUNK_BYTES) {
    unzip.push(archive.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= archive.length);
    if (byteCount > MAX_UNPACKED_BYTES) return undefined;
  }
  return mapValues(Object.fromEntries(chunksByPath), (chunks) => Buffer.concat(chunks).toString());
}

export function packWorkbook(files: XmlByPath): Buffer {
  const contentByPath = mapValues(files, (xml) => Buffer.from(xml));
  return Buffer.from(zipSync(contentByPath, { level: 0 }));
}
