import type { ComponentType } from 'react';

import type { Appearance } from '@/types/preferences';

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** A subset of AsyncStorage. Android limits a value to 2 MB. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: readonly (readonly [string, string])[]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface FileDownload {
  url: string;
  headers: Record<string, string>;
  fileName: string;
}

/**
 * A `path` is relative to the document directory and may be stored. A URI must not be stored,
 * because iOS changes the container path on update. Deleting a missing path is not an error.
 */
export interface FileStorage {
  importFile(sourceUri: string, path: string): Promise<void>;
  getFileUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  deleteFile(path: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
  readFileAsBase64(uri: string): Promise<string>;
  /** Resolves with the URI of a file in the cache directory. */
  writeTemporaryFile(fileName: string, text: string): Promise<string>;
  /** Resolves with the URI of a file in the cache directory. Rejects unless the status is 2xx. */
  downloadTemporaryFile(download: FileDownload): Promise<string>;
  deleteTemporaryFiles(): Promise<void>;
}

export interface FileUpload {
  url: string;
  headers: Record<string, string>;
  fileUri: string;
  mimeType: string;
  /** Text parts of the multipart body. The file's part is named `file`. */
  fields: Record<string, string>;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface FileUploader {
  /** Resolves for every HTTP status, and rejects when no response arrives. */
  uploadFile(upload: FileUpload): Promise<{ status: number; body: string }>;
}

export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface PickedPhoto extends PickedFile {
  width: number;
  height: number;
}

/** `photos` is empty when the user cancels. */
export type PhotoPickerResult =
  { status: 'picked'; photos: PickedPhoto[] } | { status: 'permission_denied' };

export interface PhotoPicker {
  takePhoto(): Promise<PhotoPickerResult>;
  pickPhotos(selectionLimit: number): Promise<PhotoPickerResult>;
}

export interface PhotoResizer {
  /** Resolves with a PNG for a PNG, else with a JPEG. Rejects when the device cannot decode `photo`. */
  resizePhoto(
    photo: { uri: string; name: string; mimeType?: string },
    maxLongEdge: number,
  ): Promise<PickedPhoto>;
}

export interface DocumentPicker {
  /** Resolves with an empty array when the user cancels. */
  pickDocuments(options: { mimeTypes: string[]; isMultiple?: boolean }): Promise<PickedFile[]>;
}

export interface ImageCache {
  prefetchImages(urls: string[], headers?: Record<string, string>): Promise<void>;
  /** Also deletes the copies of picked files. */
  clearImages(): Promise<void>;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getCurrentTime(): number;
  /** Returns a function that cancels the timer. */
  setTimer(callback: () => void, delayMs: number): () => void;
}

export interface UuidGenerator {
  generateUuid(): string;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and after each change. Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface SettingsLauncher {
  openAppSettings(): Promise<void>;
}

export interface ShareSheet {
  shareFile(file: { uri: string; mimeType: string; title: string }): Promise<void>;
  shareLink(link: { url: string; title: string }): Promise<void>;
}

export interface Printer {
  /** Resolves with the URI of a temporary PDF named `fileName`. */
  printToPdf(html: string, fileName: string): Promise<string>;
}

export interface KeepAwake {
  activateKeepAwake(tag: string): Promise<void>;
  deactivateKeepAwake(tag: string): Promise<void>;
}

export interface NativeAppearance {
  /** Sets the color scheme of the controls that the system draws. */
  setAppearance(appearance: Appearance): void;
}

export interface SyncFailure {
  recordType: string;
  errorCode: string;
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  reportError(error: unknown): void;
  reportSyncFailure(failure: SyncFailure): void;
}

/** Mounting the component opens the picker; the parent unmounts it in either callback. */
export interface DatePickerProps {
  value: Date;
  maximumDate?: Date;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onSelect(date: Date): void;
  onDismiss(): void;
}

export interface PdfViewerProps {
  /** A local file: see `FileStorage.downloadTemporaryFile`. */
  fileUri: string;
  onPageChange(position: { pageNumber: number; pageCount: number }): void;
  onError(): void;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface Services {
  apiBaseUrl: string;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  fileUploader: FileUploader;
  photoPicker: PhotoPicker;
  photoResizer: PhotoResizer;
  documentPicker: DocumentPicker;
  imageCache: ImageCache;
  clock: Clock;
  uuidGenerator: UuidGenerator;
  networkMonitor: NetworkMonitor;
  settingsLauncher: SettingsLauncher;
  shareSheet: ShareSheet;
  printer: Printer;
  keepAwake: KeepAwake;
  nativeAppearance: NativeAppearance;
  crashReporter: CrashReporter;
  DatePicker: ComponentType<DatePickerProps>;
  PdfViewer: ComponentType<PdfViewerProps>;
}
