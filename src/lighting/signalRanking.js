// Successive readings of a stationary controller differ by about 10 dB.
const SMOOTHING_FACTOR = 0.25;
const RANK_HYSTERESIS_DB = 5;
const WEAKEST_RSSI = -100;
const LEVEL_THRESHOLDS = [-85, -70];

/** `previousRssi` is undefined for the first reading. Values are in dBm. */
export const smoothRssi = (previousRssi, rssi) => {
  // iOS reports 127, and ble-plx null, when no strength was measured.
  if (rssi === null || rssi >= 0) {
    return previousRssi ?? WEAKEST_RSSI;
  }
  return previousRssi === undefined
    ? rssi
    : previousRssi + SMOOTHING_FACTOR * (rssi - previousRssi);
};

/** Returns 0 (weak), 1 (fair) or 2 (strong). */
export const getSignalLevel = (rssi) =>
  LEVEL_THRESHOLDS.filter((threshold) => rssi >= threshold).length;

/**
 * Orders `scanResults` (`{serial, rssi}`) strongest first. One passes another of
 * `previousSerials` only if it is clearly stronger, so noise swaps no rows.
 */
export const rankScanResults = (scanResults, previousSerials) => {
  const getPreviousIndex = ({serial}) =>
    previousSerials.includes(serial)
      ? previousSerials.indexOf(serial)
      : previousSerials.length;
  const candidates = [...scanResults].sort(
    (a, b) => getPreviousIndex(a) - getPreviousIndex(b) || b.rssi - a.rssi,
  );
  const ranking = [];
  for (const scanResult of candidates) {
    const index = ranking.findIndex(
      ({rssi}) => scanResult.rssi > rssi + RANK_HYSTERESIS_DB,
    );
    ranking.splice(index === -1 ? ranking.length : index, 0, scanResult);
  }
  return ranking;
};
