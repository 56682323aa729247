import {
  formatCoordinate,
  parseCoordinate,
  parseCoordinatePair,
} from '../../lighting/coordinateInput';

// The location form's state is `{lat, lon}`: the text of each field.

export const formatCoordinateTexts = (location) =>
  location === null
    ? {lat: '', lon: ''}
    : {
        lat: formatCoordinate(location.lat),
        lon: formatCoordinate(location.lon),
      };

/** If one field holds both coordinates, distributes them over the two fields. */
export const splitCoordinateTexts = (texts) => {
  const location =
    parseCoordinatePair(texts.lat) ?? parseCoordinatePair(texts.lon);
  return location === null ? texts : formatCoordinateTexts(location);
};

/** Returns the location, or null if a field is not valid. */
export const parseCoordinateTexts = (texts) => {
  const lat = parseCoordinate(texts.lat, 'lat');
  const lon = parseCoordinate(texts.lon, 'lon');
  return lat === null || lon === null ? null : {lat, lon};
};
