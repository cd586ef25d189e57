import type { ExportFile } from './exports';

export type JournalCounts = { trips: number; photos: number; species: number };

/** A backup beside the journal that it would replace. */
export type RestoreOffer = {
  madeAt: number;
  utcOffsetMin: number;
  backup: JournalCounts;
  phone: JournalCounts;
  /** Photos on the phone that the backup does not know. */
  lostPhotos: number;
  /** Photos in the backup whose files are on the phone. */
  keptPhotos: number;
};

export type Setback =
  | { reason: 'foreign' | 'newer' | 'cut' | 'damaged' | 'unreadable' | 'importing' | 'cancelled' }
  | { reason: 'noRoom'; missingBytes: number };

export type Stopped = { outcome: 'stopped' } & Setback;
export type MadeBackup = { outcome: 'made'; file: ExportFile; bytes: number };
export type Offered = { outcome: 'offered'; offer: RestoreOffer };

export type BackupProgress = {
  step: 'backingUp' | 'checking' | 'restoring' | 'finishing';
  /** From 0 to 1. */
  share: number;
};
