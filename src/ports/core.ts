import type { Analyzer } from '@/analysis/analyzer';
import type { InstalledPack } from '@/models/manifest';
import type { Position } from '@/types/geometry';

import type { AssetsPort } from './assets';
import type { FilesPort } from './files';
import type { InferencePort } from './inference';
import type {
  ClockPort,
  LocationPort,
  LockCardPort,
  NetworkPort,
  PhonePort,
  RandomPort,
  SpeechPort,
} from './phone';
import type { PixelsPort } from './pixels';
import type { Endpoint, SocketsPort } from './sockets';
import type { SqlPort } from './sql';

/** Everything that an entry point hands to the core. */
export type CorePorts = {
  sql: SqlPort;
  /** A further connection, to the database file at that native path. */
  openSql(nativePath: string): Promise<SqlPort>;
  files: FilesPort;
  assets: AssetsPort;
  sockets: SocketsPort;
  pixels: PixelsPort;
  inference: InferencePort;
  clock: ClockPort;
  location: LocationPort;
  speech: SpeechPort;
  lockCard: LockCardPort;
  network: NetworkPort;
  phone: PhonePort;
  random: RandomPort;
  /** Where the FTP server listens. */
  ftp: Endpoint;
  /** The folder on the static host with the model pack and taxon list; null if none is set. */
  fileHostUrl: string | null;
  /** Told of a failure in background work that no screen is waiting on. */
  onError(error: unknown): void;
  /** A pack that already lies on disk, used in place of the download. */
  pack?: InstalledPack;
  /** The position of photos that carry none and have no track point near them. */
  assumedPosition?: Position;
  /** Lets an entry point put its own analyzer in front of the one that runs the models. */
  wrapAnalyzer?(analyzer: Analyzer): Analyzer;
};
