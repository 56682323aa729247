import {parseNumberInput} from './numberInput';

const MAX_INPUT_LENGTH = 64;

const AXES = {
  lat: {maxDegrees: 90, signs: {N: 1, S: -1}},
  lon: {maxDegrees: 180, signs: {E: 1, W: -1}},
};

const HEMISPHERE_PATTERN = /^([NSEW]?)([^NSEW]+)([NSEW]?)$/;
const SEXAGESIMAL_PATTERN =
  /^(\d+)\s*[°º]\s*([\d.,]+)\s*['’′]\s*(?:([\d.,]+)\s*(?:["”″]|''))?$/;
const SEPARATOR_PATTERN = /\s*[,;/]\s*|\s+/g;
const INTEGER_PAIR_PATTERN = /^[+−-]?\d+[\s,]+\d+$/;

/** Parses unsigned decimal degrees, or degrees with minutes and seconds. */
const parseMagnitude = (text) => {
  const match = SEXAGESIMAL_PATTERN.exec(text);
  if (match === null) {
    return /^\d/.test(text)
      ? parseNumberInput(text.replace(/[°º]$/, ''))
      : null;
  }
  const [degrees, minutes, seconds] = [match[1], match[2], match[3] ?? '0'].map(
    parseNumberInput,
  );
  return [minutes, seconds].every((part) => part !== null && part < 60)
    ? degrees + minutes / 60 + seconds / 3600
    : null;
};

/**
 * Parses one coordinate of `axis` ('lat' or 'lon'), such as "52,52", "-33.9",
 * "33.9° S" or `N 52°31'12"`. Returns null for any other text, for a value out
 * of range, and for a sign together with a hemisphere.
 */
export const parseCoordinate = (text, axis) => {
  const match =
    text.length <= MAX_INPUT_LENGTH &&
    HEMISPHERE_PATTERN.exec(text.trim().toUpperCase());
  if (!match) {
    return null;
  }
  const {maxDegrees, signs} = AXES[axis];
  const numberText = match[2].trim();
  const signText = /^[+−-]?/.exec(numberText)[0];
  const signsByMark = {'': 1, '+': 1, '-': -1, '−': -1, ...signs};
  const sign = signsByMark[match[1] + signText + match[3]];
  const magnitude = parseMagnitude(numberText.slice(signText.length));
  if (sign === undefined || magnitude === null || magnitude > maxDegrees) {
    return null;
  }
  // Adding 0 turns -0 into 0.
  return sign * magnitude + 0;
};

const parseParts = (firstText, secondText) => {
  const isLongitudeFirst = /[EW]/i.test(firstText);
  const lat = parseCoordinate(isLongitudeFirst ? secondText : firstText, 'lat');
  const lon = parseCoordinate(isLongitudeFirst ? firstText : secondText, 'lon');
  return lat === null || lon === null ? null : {lat, lon};
};

/**
 * Parses both coordinates from one text, such as "52.52, 13.405". Returns null
 * unless exactly one split of `text` is valid. "52,13" and "52 13" are no pair,
 * since they are more likely one coordinate.
 */
export const parseCoordinatePair = (text) => {
  const pairText = text.trim();
  if (
    pairText.length > MAX_INPUT_LENGTH ||
    INTEGER_PAIR_PATTERN.test(pairText)
  ) {
    return null;
  }
  const isSingleCoordinate = Object.keys(AXES).some(
    (axis) => parseCoordinate(pairText, axis) !== null,
  );
  const locations = [...pairText.matchAll(SEPARATOR_PATTERN)]
    .map(({0: separator, index}) =>
      parseParts(
        pairText.slice(0, index),
        pairText.slice(index + separator.length),
      ),
    )
    .filter((location) => location !== null);
  return !isSingleCoordinate && locations.length === 1 ? locations[0] : null;
};

/** Six decimals at most, which resolve about 10 cm. */
export const formatCoordinate = (degrees) => `${Number(degrees.toFixed(6))}`;
