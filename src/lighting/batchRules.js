import {needsLocation} from './capabilities';
import {LIMITS} from './configSchema';
import {listConfigWarnings} from './configWarnings';
import {computeDistanceM} from './location';
import {formatPoleName} from './poleNumbering';
import {adaptProfile, hasSameWiring} from './profileAdaptation';

// Keeps a batch's record far below Android's 2 MB limit for one stored value.
export const MAX_POLE_COUNT = 500;
export const MAX_NOTE_LENGTH = 200;
const MAX_POLE_DISTANCE_M = 50;

// No controller is known at set-up, and no warning depends on the colour range.
const GENERIC_INFO = {cctMinK: LIMITS.cctK.min, cctMaxK: LIMITS.cctK.max};
const OUTPUT_WARNING_CODES = ['darkAtNight', 'onAllDay'];

/** Before the user has chosen, nothing that conflicts is overwritten. */
export const DEFAULT_CHOICES = {
  shouldKeepName: true,
  shouldKeepLocation: true,
  shouldKeepWiring: true,
};

/**
 * Decides what a batch does to a connected controller. `target` is `{info,
 * config, customName, location}`; `customName` and `location` may be null.
 *
 * Returns the `config` to write, the `name` and `fix` to store (null: leave as
 * is), the `conflicts` that `choices` resolves, and the profile's `limitations`.
 */
export const planPole = ({batch, pole, target, choices}) => {
  const name = formatPoleName(batch.streetName, pole.poleNumber);
  const distanceM =
    pole.fix && target.location && computeDistanceM(pole.fix, target.location);
  const conflicts = {
    name: name !== null && ![null, name].includes(target.customName),
    location: distanceM !== null && distanceM > MAX_POLE_DISTANCE_M,
    wiring: !batch.includeWiring && !hasSameWiring(batch.config, target.config),
  };
  // A location that the controller already holds may be its last site's, so
  // only the scan's own position satisfies a profile that needs one.
  const {config, limitations, isLocationMissing} = adaptProfile({
    profileConfig: batch.config,
    targetConfig: target.config,
    info: target.info,
    location: pole.fix,
    includeWiring:
      batch.includeWiring || (conflicts.wiring && !choices.shouldKeepWiring),
  });
  return {
    config,
    name: conflicts.name && choices.shouldKeepName ? null : name,
    fix: conflicts.location && choices.shouldKeepLocation ? null : pole.fix,
    conflicts,
    distanceM,
    limitations,
    isLocationMissing,
    needsConfirmation:
      limitations.length > 0 || Object.values(conflicts).includes(true),
  };
};

/**
 * The `warnings` of `listConfigWarnings` for a batch's config. `isComplete` is
 * false if the output was not checked, because it needs a location that `site` lacks.
 */
export const checkBatchConfig = ({config, site, now}) => {
  const isComplete = site.solarTable !== null || !needsLocation(config);
  const warnings = listConfigWarnings({config, info: GENERIC_INFO, site, now});
  return {
    isComplete,
    warnings: warnings.filter(
      ({code}) => isComplete || !OUTPUT_WARNING_CODES.includes(code),
    ),
  };
};

export const countPoles = (poles, result) =>
  poles.filter((pole) => pole.result === result).length;
