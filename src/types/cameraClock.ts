/** One camera. Two of the same model differ by their serial numbers. */
export type Body = { cameraModel: string | null; cameraSerial: string | null };

/** A camera's photos between two readings of its own clock, both included. */
export type BodyRange = Body & { fromCameraTime: string; toCameraTime: string };

export type Correction = {
  /** Positive for a camera that is behind. */
  shiftMs: number;
  /** Takes the place of the zone that the camera wrote. */
  utcOffsetMin: number | null;
};

export type ClockShift = BodyRange & Correction & { id: string; photos: number };

/** A camera of a trip, with its first photo there and the dates that its photos cover. */
export type TripBody = BodyRange & { name: string; takenAt: number; utcOffsetMin: number };

export type ClockOffer = BodyRange & Correction;
