import {FAULTS} from '../FakeBleManager';

const PERMISSION_OPTIONS = {Granted: 'granted', Denied: 'blocked'};

const POSITIONS = {
  Berlin: {lat: 52.52, lon: 13.405, accuracyM: 8},
  '30 m further': {lat: 52.52027, lon: 13.405, accuracyM: 8},
  '200 m further': {lat: 52.5218, lon: 13.405, accuracyM: 8},
  '6 km north': {lat: 52.574, lon: 13.405, accuracyM: 8},
  '6 km north, poor fix': {lat: 52.574, lon: 13.405, accuracyM: 3000},
  Tromsø: {lat: 69.6489, lon: 18.95508, accuracyM: 8},
  'No fix': null,
};

/** The panel's drop-downs by heading. The first option is each fake's default. */
export const getPanelChoices = (services) => ({
  Bluetooth: [
    {
      label: 'Radio',
      options: {On: 'PoweredOn', Off: 'PoweredOff'},
      onSelect: services.bleManager.setState,
    },
    {
      label: 'Link fault',
      options: {
        None: null,
        ...Object.fromEntries(
          Object.entries(FAULTS).map(([name, text]) => [text, name]),
        ),
      },
      onSelect: services.bleManager.setFault,
    },
    {
      label: 'MTU',
      options: {'247 bytes': 247, '185 bytes': 185, '23 bytes': 23},
      onSelect: services.bleManager.setMtu,
    },
  ],
  Permissions: ['camera', 'bluetooth', 'location'].map((name) => ({
    label: `Use of ${name}`,
    options: PERMISSION_OPTIONS,
    onSelect: (status) => services.permissions.setStatus(name, status),
  })),
  Phone: [
    {label: 'Position', options: POSITIONS, onSelect: services.position.setFix},
    {
      label: 'Time to a fix',
      options: {'At once': 0, '5 s': 5000},
      onSelect: services.position.setDelay,
    },
    {
      label: 'Network',
      options: {Online: true, Offline: false},
      onSelect: services.network.setOnline,
    },
    {
      label: 'Battery',
      options: {'80 %': 80, '20 %': 20, Unknown: null},
      onSelect: services.battery.setLevelPct,
    },
  ],
});
