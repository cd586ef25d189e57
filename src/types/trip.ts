export type TripState = 'active' | 'standby' | 'ended';

export type Trip = {
  id: string;
  startedAt: number;
  endedAt: number | null;
  state: TripState;
  /** Empty until the user names the trip; screens then show a name made from its start. */
  title: string;
  isDemo: boolean;
  /** When the last photo arrived. One that came after the end counts from when it was taken. */
  lastPhotoAt: number | null;
  utcOffsetMin: number;
  /** How the trip ended; `import` marks one that was made to hold imported photos. */
  endedBy: 'user' | 'idle' | 'import' | null;
  /** A photo that arrived with no trip open started it. */
  startedByPhoto: boolean;
};

/** A trip that another can be merged with. `close` says that their photos are within an hour. */
export type Neighbour = { trip: Trip; side: 'before' | 'after'; close: boolean };
