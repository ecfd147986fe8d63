import type { ComponentType } from 'react';

import type { MapViewProps } from './map';
import type { PhotoPurpose } from './photoFormat';

/** `canAskAgain` is false after a permanent denial, which only the system settings can undo. */
export type PermissionDenial = { status: 'denied'; canAskAgain: boolean };

/** Reads parts of a file that is too large to hold in memory. */
export type FileReader = {
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Uint8Array;
  close(): void;
};

export type FileWriter = { appendBytes(bytes: Uint8Array): void; close(): void };

/** Paths are relative to a root directory, whose absolute path changes between installs. */
export type FileService = {
  /** A URI for displaying the file. Never store it. */
  getUri(path: string): string;
  hasFile(path: string): boolean;
  readBytes(path: string): Promise<Uint8Array>;
  /** Creates parent directories and replaces an existing file. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** In bytes. A missing file has 0. */
  getSize(path: string): number;
  openReader(path: string): FileReader;
  /** Creates parent directories and replaces an existing file. A failure leaves a partial file. */
  openWriter(path: string): FileWriter;
  /** The following operations treat a missing file or directory as empty. */
  deleteFile(path: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
  copyDirectory(sourcePath: string, destinationPath: string): Promise<void>;
  listNames(directoryPath: string): Promise<string[]>;
};

/** In PDF points. */
export type PageMargins = { top: number; right: number; bottom: number; left: number };

export type PrinterService = {
  /** Lays `html` out on US Letter. The printer applies `margins`; `html` has no `@page` rule. */
  renderPdf(html: string, margins: PageMargins): Promise<Uint8Array>;
  /** Opens the system print dialog for `path` in the cache. Also resolves when it is canceled. */
  printFile(path: string): Promise<void>;
};

/** `uti` is the type's identifier on iOS. */
export type FileType = { mimeType: string; uti: string };

export type SharingService = {
  /** `path` is in the cache. */
  sharePdf(path: string): Promise<void>;
  /** `path` is in the cache. */
  shareFile(path: string, type: FileType): Promise<void>;
  shareText(text: string): Promise<void>;
};

export type PhotoSource = 'camera' | 'library';

export type PickedPhotos = { status: 'picked'; photos: Uint8Array[]; unreadableCount: number };

export type PickerService = {
  /** Each photo is an upright, downscaled JPEG on white, without metadata. Cancelling gives an empty list. */
  pickPhotos(
    source: PhotoSource,
    maxCount: number,
    purpose: PhotoPurpose,
  ): Promise<PickedPhotos | PermissionDenial>;
  /** The result of a `pickPhotos` during which Android destroyed the activity, once. Otherwise null. */
  recoverPhotos(purpose: PhotoPurpose): Promise<PickedPhotos | null>;
  /** Resolves to null when the user cancels. */
  pickPdf(): Promise<PickedDocument | null>;
  /** Copies a file of any type to a new `path` in the cache, unread. Resolves to null when the user cancels. */
  pickFile(path: string): Promise<{ name: string } | null>;
};

export type PickedDocument = { name: string; sizeBytes: number; readBytes(): Promise<Uint8Array> };

export type LocationResult =
  { status: 'found'; address: string } | { status: 'unavailable' } | PermissionDenial;

export type FontWeight = 'regular' | 'bold';

/** Inter as TrueType, for embedding in a PDF. */
export type FontService = {
  readBytes(weight: FontWeight): Promise<Uint8Array>;
  readBase64(weight: FontWeight): Promise<string>;
};

export type PdfViewerProps = {
  uri: string;
  /** Shows only the first page, filling the view, with no scrolling or zoom. */
  isSinglePage?: boolean;
  onError: () => void;
};

/** Everything that only a phone can do. The entry point supplies the implementations. */
export type Services = {
  apiBaseUrl: string;
  /** Absent only in a development build. */
  privacyPolicyUrl?: string;
  fetch(request: Request): Promise<Response>;
  /** Null when the build has no map key. */
  MapView: ComponentType<MapViewProps> | null;
  PdfViewer: ComponentType<PdfViewerProps>;
  /** The document directory, which is backed up. */
  files: FileService;
  /** The cache directory, for files that can be built again. The system may empty it. */
  cache: FileService;
  fonts: FontService;
  printer: PrinterService;
  sharing: SharingService;
  pickers: PickerService;
  /** Asks for the location permission, then reverse-geocodes on the phone. */
  getCurrentAddress(): Promise<LocationResult>;
  /** Reports the current connectivity and each change. Returns the unsubscribe function. */
  subscribeToNetwork(listener: (isOnline: boolean) => void): () => void;
  playSnapHaptic(): void;
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
};
