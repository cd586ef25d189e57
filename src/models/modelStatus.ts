/** The size that the prompt states. Nothing is requested before the user agrees, so it is fixed. */
export const STATED_MODEL_BYTES = 950_000_000;

/** Why a file could not be had from the file host. */
export type FetchFailure =
  /** This build was made without a file host. */
  | 'noHost'
  | 'offline'
  /** No answer, a stall or a link that keeps breaking. */
  | 'unreachable'
  /** The host answered 404 or another refusal. */
  | 'notFound'
  /** The host answered 503 or another passing trouble of its own. */
  | 'hostBusy'
  /** What came is not what was published. */
  | 'damaged'
  | 'noSpace';

export type DownloadPhase =
  | { state: 'waitingForWifi' | 'downloading' | 'paused' }
  | { state: 'failed'; reason: FetchFailure };

export type Progress = {
  doneBytes: number;
  /** Null until the host has said how large the pack is. */
  totalBytes: number | null;
};

export type ModelStatus = ({ state: 'unsupported' | 'absent' | 'ready' } | DownloadPhase) &
  Progress & {
    /** The pack in use. It goes on working while another downloads. */
    installed: { version: string; bytes: number; speciesCount: number } | null;
  };
