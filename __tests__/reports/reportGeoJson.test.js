import {formatReportGeoJson} from '../../src/reports/reportGeoJson';
import {
  AWKWARD_NAMES,
  FORMULA_NAMES,
  UNREACHED_LUMINAIRE,
  createLuminaire,
} from './luminaireFixture';

const exportFeature = (luminaire) =>
  JSON.parse(formatReportGeoJson([luminaire])).features[0];

test('is a feature collection of points in longitude, latitude order', () => {
  expect(JSON.parse(formatReportGeoJson([createLuminaire()]))).toMatchObject({
    type: 'FeatureCollection',
    features: [
      {
        type: 'Feature',
        geometry: {type: 'Point', coordinates: [-70.6693, -33.9249]},
        properties: {
          firmware: '1.80',
          result: 'verified',
          time: '2027-07-12T22:30:00.000Z',
          output: 'DALI · broadcast',
        },
      },
    ],
  });
});

test('a luminaire without a position has a null geometry', () => {
  expect(exportFeature(UNREACHED_LUMINAIRE).geometry).toBeNull();
});

test('every feature has the same properties', () => {
  expect(Object.keys(exportFeature(UNREACHED_LUMINAIRE).properties)).toEqual(
    Object.keys(exportFeature(createLuminaire()).properties),
  );
});

test.each([...AWKWARD_NAMES, ...FORMULA_NAMES])('keeps the name %j', (name) => {
  expect(exportFeature(createLuminaire({name})).properties.name).toBe(name);
});
