export interface LocalFile {
  /** Relative to the app's document directory, whose absolute path changes between app versions. */
  path: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface LocalFiles {
  /** Returns a URI that `Image` can display. It is not stable, so persist `path` instead. */
  getUri: (path: string) => string;
  exists: (path: string) => boolean;
  /** Does nothing when the file is absent. */
  remove: (path: string) => Promise<void>;
}

export type PickFailureReason = 'permission_denied' | 'camera_unavailable' | 'unknown';

export type PickResult =
  { status: 'picked'; file: LocalFile } | { status: 'cancelled' } | { status: 'failed'; reason: PickFailureReason };

export type ImageSource = 'camera' | 'gallery';

export interface ImagePicker {
  /** The file is a resized image in the document directory. The caller removes it after use. */
  pickImage: (source: ImageSource) => Promise<PickResult>;
}

export interface FilePicker {
  /** The file is a copy in the document directory. The caller removes it after use. */
  pickFile: (mimeTypes: string[]) => Promise<PickResult>;
}

export const SIGNATURE_STROKE_WIDTH = 3;

export interface SignatureDrawing {
  /** SVG path data in a `width` by `height` coordinate system. */
  pathData: string;
  width: number;
  height: number;
}

export interface SignatureEncoder {
  /** Writes the drawing to a PNG file in the document directory, black on white. */
  encode: (drawing: SignatureDrawing) => Promise<LocalFile>;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** Text parts, sent before the part named `file`. */
  fields: Record<string, string>;
  file: LocalFile;
  signal?: AbortSignal;
}

export interface Uploader {
  /** Sends a multipart POST. Like `fetch`, it resolves for every HTTP status and rejects on a network failure. */
  upload: (request: UploadRequest) => Promise<Response>;
}

export interface DownloadRequest {
  url: string;
  headers?: Record<string, string>;
  fileName: string;
  mimeType: string;
}

export interface Sharing {
  shareText: (text: string) => Promise<void>;
  /** Streams `url` to a temporary file and opens the share sheet. Rejects unless the status is 2xx. */
  shareDownload: (request: DownloadRequest) => Promise<void>;
}
