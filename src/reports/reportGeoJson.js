import {SECTIONS} from '../lighting/configText';
import {roundCoordinate} from './luminaire';
import {createSettingsFormatter} from './settingsText';

const createGeometry = ({lat, lon}) => ({
  type: 'Point',
  coordinates: [roundCoordinate(lon), roundCoordinate(lat)],
});

const createFeature = (luminaire, settingTexts) => {
  // Flat, because a GIS shows properties as the columns of a table.
  const properties = {
    name: luminaire.name,
    serial: luminaire.serial,
    result: luminaire.result,
    remarks: luminaire.remarks.join(' ') || null,
    kind: luminaire.kind,
    powerW: luminaire.powerW,
    firmware: luminaire.firmware,
    time: luminaire.time && new Date(luminaire.time).toISOString(),
    user: luminaire.userEmail,
    profile: luminaire.profileName,
  };
  SECTIONS.forEach(({key}, index) => {
    properties[key] = settingTexts[index];
  });
  return {
    type: 'Feature',
    id: luminaire.serial,
    geometry: luminaire.location && createGeometry(luminaire.location),
    properties,
  };
};

/** An RFC 7946 FeatureCollection. Without a position, the geometry is null. */
export const formatReportGeoJson = (luminaires) => {
  const formatSettings = createSettingsFormatter();
  return JSON.stringify({
    type: 'FeatureCollection',
    features: luminaires.map((luminaire) =>
      createFeature(luminaire, formatSettings(luminaire.config)),
    ),
  });
};
