import Geolocation from '@react-native-community/geolocation';

const POSITION_UNAVAILABLE = 2;
const STALE_FIX_RETRY_DELAY_MS = 500;

Geolocation.setRNConfiguration({
  // Prompts belong to permissions.js.
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  // The Play services provider ignores `timeout` and keeps the receiver on.
  locationProvider: 'android',
});

/**
 * Resolves to `{lat, lon, accuracyM, timestamp}`, at most `maxAgeMs` older than
 * the call, or to null if there is none within `timeoutMs`. Never rejects.
 */
const getFix = ({maxAgeMs, timeoutMs}) =>
  new Promise((resolve) => {
    const startTime = Date.now();
    // After a SecurityException the Android module calls neither callback.
    const deadlineTimer = setTimeout(() => resolve(null), timeoutMs);

    const resolveFix = (fix) => {
      clearTimeout(deadlineTimer);
      resolve(fix);
    };

    const requestPosition = (enableHighAccuracy) => {
      const remainingMs = startTime + timeoutMs - Date.now();
      if (remainingMs <= 0) {
        return;
      }
      const handlePosition = ({coords, timestamp}) => {
        // iOS can deliver a cached location regardless of `maximumAge`, and
        // marks an invalid one with a negative accuracy.
        if (timestamp < startTime - maxAgeMs || coords.accuracy < 0) {
          setTimeout(
            () => requestPosition(enableHighAccuracy),
            STALE_FIX_RETRY_DELAY_MS,
          );
          return;
        }
        resolveFix({
          lat: coords.latitude,
          lon: coords.longitude,
          accuracyM: coords.accuracy,
          timestamp: Math.round(timestamp),
        });
      };
      const handleError = ({code}) => {
        // High accuracy is unavailable under an approximate-only permission.
        if (enableHighAccuracy && code === POSITION_UNAVAILABLE) {
          requestPosition(false);
        } else {
          resolveFix(null);
        }
      };
      Geolocation.getCurrentPosition(handlePosition, handleError, {
        enableHighAccuracy,
        maximumAge: maxAgeMs,
        timeout: remainingMs,
        distanceFilter: 0,
      });
    };

    requestPosition(true);
  });

export const position = {getFix};
