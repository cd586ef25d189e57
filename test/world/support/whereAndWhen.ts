export const BERLIN = { lat: 52.5, lon: 13.4 };
export const SAN_FRANCISCO = { lat: 37.8, lon: -122.4 };

export const JANUARY = Date.UTC(2026, 0, 15);
export const JUNE = Date.UTC(2026, 5, 15);
