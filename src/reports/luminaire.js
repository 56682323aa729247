// Every export is a list of luminaires. An unknown value is null.
//
// {deviceId, name, serial, kind, powerW, firmware, location, hasPhoto,
//  result,   a key of RESULT_LABELS
//  remarks,  user-facing sentences: the cause of a failure, the technician's note
//  time, userEmail, profileName,  of the write
//  config}   what the controller is known to hold

export const RESULT_LABELS = {
  verified: 'Verified',
  timersNotStarted: 'Sun timers not started',
  failed: 'Failed',
  skipped: 'Skipped',
  unverified: 'Not verified',
};

/** Six decimals resolve 11 cm. */
export const roundCoordinate = (degrees) => Math.round(degrees * 1e6) / 1e6;

/**
 * Returns `{results: [{result, label, count}], missingPositionCount, photoCount}`.
 * `results` has 'verified' and each other result that occurs.
 */
export const summarizeLuminaires = (luminaires) => {
  const countWhere = (predicate) => luminaires.filter(predicate).length;
  return {
    results: Object.entries(RESULT_LABELS)
      .map(([result, label]) => ({
        result,
        label,
        count: countWhere((luminaire) => luminaire.result === result),
      }))
      .filter(({result, count}) => result === 'verified' || count > 0),
    missingPositionCount: countWhere(({location}) => location === null),
    photoCount: countWhere(({hasPhoto}) => hasPhoto),
  };
};
