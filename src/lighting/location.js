import * as z from 'zod/mini';

const EARTH_RADIUS_M = 6371008.8;
const MOVE_THRESHOLD_M = 5000;
export const MAX_FIX_AGE_MS = 60000;

export const locationSchema = z.object({
  lat: z.number().check(z.gte(-90), z.lte(90)),
  lon: z.number().check(z.gte(-180), z.lte(180)),
});

const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** Haversine distance between two locations. */
export const computeDistanceM = (a, b) => {
  const haversine =
    Math.sin(toRadians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(toRadians(a.lat)) *
      Math.cos(toRadians(b.lat)) *
      Math.sin(toRadians(b.lon - a.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
};

/** Five decimals resolve about a metre. */
export const formatLocation = ({lat, lon}) =>
  `${lat.toFixed(5)}, ${lon.toFixed(5)}`;

export const formatDistance = (metres) => {
  if (Math.round(metres) < 1000) {
    return `${Math.round(metres)} m`;
  }
  return `${(metres / 1000).toFixed(metres < 100000 ? 1 : 0)} km`;
};

const isFixFresh = (fix, now) =>
  fix !== null && now - fix.timestamp <= MAX_FIX_AGE_MS;

/**
 * Decides whether to offer the phone's position as the device's location. A move
 * is reported only if it exceeds 5 km wherever the phone is within `accuracyM`.
 */
export const assessLocation = ({storedLocation, fix, now}) => {
  if (!isFixFresh(fix, now)) {
    return null;
  }
  if (storedLocation === null) {
    return {reason: 'missing'};
  }
  const distanceM = computeDistanceM(storedLocation, fix);
  return distanceM - fix.accuracyM > MOVE_THRESHOLD_M
    ? {reason: 'moved', distanceM}
    : null;
};
