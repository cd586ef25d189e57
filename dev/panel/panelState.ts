import type { LocationPermission, LockCard } from '@/ports/phone';
import type { CameraLogin } from '@/types/camera';

import type { HostFault } from '../fileHost/faults';
import type { SampleName } from '../samples/catalog';

/** What the visitor can set. */
export type Switches = {
  hotspot: boolean;
  wifi: boolean;
  earbuds: boolean;
  oldPhone: boolean;
  storage: 'ample' | 'low' | 'full';
  permission: LocationPermission;
  walking: boolean;
  hostFault: HostFault;
  fixedAnalyzer: boolean;
};

export type PanelState = {
  switches: Switches;
  pack: { starter: boolean; speciesCount: number; bytes: number };
  samples: SampleName[];
  modelsReady: boolean;
  announcing: boolean;
  login: CameraLogin;
  now: number;
  utcOffsetMin: number;
  tracking: boolean;
  /** The latest few, newest first. Numbers count up from 1. */
  lines: { number: number; text: string }[];
  lockCard: LockCard | null;
};

export type SectionProps = { state: PanelState; set(change: Partial<Switches>): void };
