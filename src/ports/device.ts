import type { ComponentType } from 'react';
import type { Storage } from 'redux-persist';

import type { NativeMapProps } from './map';

/** A file or folder that the user chose. The core's files port can read its `path`. */
export type Picked = {
  path: string;
  name: string;
  /** The picker made this copy for the app, which removes it when done. */
  temporary: boolean;
};

export type Selection = {
  picked: Picked[];
  /** The names of library photos that could not be fetched from the cloud. */
  unavailable?: string[];
};

export type Album = { id: string; title: string; count: number };

/** An album, or the photos taken between two moments (UTC milliseconds). */
export type LibraryScope = { albumId: string } | { from: number; to: number };

/** Each gives [] or null when the user cancels or refuses. */
export type PickersPort = {
  folder(): Promise<Picked | null>;
  photoFiles(): Promise<Picked[]>;
  /** One file of any kind, such as a life list or a backup. */
  document(): Promise<Picked | null>;
  libraryPhotos(): Promise<Picked[]>;
  /** Null where the photo library cannot be browsed by day or album. */
  library: {
    albums(): Promise<Album[] | null>;
    photos(scope: LibraryScope): Promise<Selection | null>;
  } | null;
};

export type SharedFile = { uri: string; name: string; mimeType: string };

/** Everything that an entry point hands to the screens. */
export type Device = {
  appVersion: string;
  /** Where an image view or `share` finds a file of app storage. */
  fileUri(path: string): string;
  pickers: PickersPort;
  /** Offers a file to other apps. It resolves on cancel too, so never claim "saved". */
  share(file: SharedFile): Promise<void>;
  viewStorage: Storage;
  /** The platform's own map; null where the app's tile view draws it. */
  NativeMap: ComponentType<NativeMapProps> | null;
  keepScreenOn(on: boolean): void;
  /** A light tap felt in the hand. */
  haptic(): void;
  openSystemSettings(): void;
  /** Presses on a hardware keyboard, named as `KeyboardEvent.key`. */
  onKey?(listener: (key: string) => void): () => void;
};
