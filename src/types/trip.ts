export type TripState = 'active' | 'standby' | 'ended';

export type Trip = {
  id: string;
  startedAt: number;
  endedAt: number | null;
  state: TripState;
  /** Empty until the user names the trip; screens then show a name made from its start. */
  title: string;
  isDemo: boolean;
  /** When the last photo arrived, on the phone's clock. */
  lastPhotoAt: number | null;
  utcOffsetMin: number;
  /** How the trip ended; `import` marks one that was made to hold imported photos. */
  endedBy: 'user' | 'idle' | 'import' | null;
  /** A photo that arrived with no trip open started it. */
  startedByPhoto: boolean;
};
