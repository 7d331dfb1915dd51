import type { ZipEntry } from '@notebook/domain/archive/zipLayout';
import type { DocumentPickerAsset } from 'expo-document-picker';
import type { Append, Fill, MediaStore } from '../media/mediaStore';

/** Told how much of the work is done, from 0 to 1. */
export type OnProgress = (done: number) => void;

export interface ZipContents {
  /** Writes data.json, and gives the names of the media files that go with it. */
  writeData(append: Append): Promise<string[]>;
  onMediaProgress: OnProgress;
}

/** Reading throws an `ArchiveError` where the zip is damaged. */
export interface OpenZip {
  bytes: number;
  entries: ZipEntry[];
  read(path: string): Fill;
  /** Puts an entry into the media store. */
  storeMedia(path: string, name: string, onProgress: OnProgress): Promise<void>;
  close(): Promise<void>;
}

/** Gives the address of the finished zip, for `shareFile`. */
export type PackZip = (name: string, contents: ZipContents) => Promise<string>;
export type OpenPickedZip = (file: DocumentPickerAsset, media: MediaStore) => Promise<OpenZip>;
