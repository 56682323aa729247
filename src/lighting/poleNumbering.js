const MAX_STREET_NAME_LENGTH = 50;
export const POLE_NUMBER_RANGE = {min: 1, max: 9999};
export const POLE_STEP_RANGE = {min: -20, max: 20};

const isIntegerInRange = (value, {min, max}) =>
  Number.isInteger(value) && value >= min && value <= max;

const isPoleNumberUsed = (poles, poleNumber) =>
  poles.some((pole) => pole.poleNumber === poleNumber);

/** Returns "Mill Road 14", or null if the batch assigns no name. */
export const formatPoleName = (streetName, poleNumber) =>
  poleNumber === null ? null : `${streetName} ${poleNumber}`;

/** Returns the user-facing reason why `poleNumber` cannot be next, or null. */
export const getPoleNumberError = (poleNumber, poles) => {
  if (!isIntegerInRange(poleNumber, POLE_NUMBER_RANGE)) {
    return `Enter a whole number from ${POLE_NUMBER_RANGE.min} to ${POLE_NUMBER_RANGE.max}`;
  }
  return isPoleNumberUsed(poles, poleNumber)
    ? `Pole ${poleNumber} is already in this batch`
    : null;
};

/** Returns a user-facing message or null for each field. A blank street is valid. */
export const getNumberingErrors = ({streetName, firstPoleNumber, poleStep}) => {
  const nameLength = streetName.trim().length;
  const isStepValid =
    isIntegerInRange(poleStep, POLE_STEP_RANGE) && poleStep !== 0;
  return {
    streetName:
      nameLength > MAX_STREET_NAME_LENGTH
        ? `Use at most ${MAX_STREET_NAME_LENGTH} characters`
        : null,
    firstPoleNumber:
      nameLength > 0 ? getPoleNumberError(firstPoleNumber, []) : null,
    poleStep:
      nameLength > 0 && !isStepValid
        ? `Enter a whole number from −${-POLE_STEP_RANGE.min} to ${POLE_STEP_RANGE.max}, but not 0`
        : null,
  };
};

/** The first unused number after `nextPoleNumber`, or null beyond the range. */
export const advancePoleNumber = ({nextPoleNumber, poleStep, poles}) => {
  if (nextPoleNumber === null) {
    return null;
  }
  let poleNumber = nextPoleNumber + poleStep;
  while (isPoleNumberUsed(poles, poleNumber)) {
    poleNumber += poleStep;
  }
  return isIntegerInRange(poleNumber, POLE_NUMBER_RANGE) ? poleNumber : null;
};

/** The names of the first three poles, for a valid numbering. */
export const previewPoleNames = ({streetName, firstPoleNumber, poleStep}) =>
  [0, 1, 2]
    .map((index) => firstPoleNumber + index * poleStep)
    .filter((poleNumber) => isIntegerInRange(poleNumber, POLE_NUMBER_RANGE))
    .map((poleNumber) => formatPoleName(streetName.trim(), poleNumber));
