import {createDefaultConfig} from '../../src/lighting/defaultConfig';

export const AWKWARD_NAMES = [
  'Müllerstraße 7',
  'The "Old" Mill; east, 2',
  'First line\r\nsecond line',
  '<img src=x onerror=alert(1)> & Co',
];

export const FORMULA_NAMES = [
  '=1+1',
  '+49 30 1234',
  '-5',
  '-33,9',
  '@SUM(A1)',
  '=1+1\nsecond line',
  ' =1+1',
  '\tindented',
];

export const createLuminaire = (fields) => ({
  deviceId: 'device-1',
  name: 'Mill Road 14',
  serial: 'PX-2641-00187',
  kind: 'luminaire',
  powerW: 42.5,
  firmware: '1.80',
  location: {lat: -33.9249, lon: -70.6693},
  hasPhoto: false,
  result: 'verified',
  remarks: [],
  time: Date.parse('2027-07-12T22:30:00Z'),
  userEmail: 'staff@city-north.test',
  profileName: 'Street A',
  config: createDefaultConfig(),
  ...fields,
});

/** A pole whose controller was never reached. */
export const UNREACHED_LUMINAIRE = createLuminaire({
  kind: null,
  powerW: null,
  firmware: null,
  location: null,
  result: 'skipped',
  remarks: ['Controller not found.', 'Note: No power.'],
  time: null,
  userEmail: null,
  profileName: null,
  config: null,
});
