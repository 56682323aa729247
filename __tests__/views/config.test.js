import {act, screen} from '@testing-library/react-native';

import {FakeKeyValueStorage} from '../../dev/FakeKeyValueStorage';
import {createDefaultConfig} from '../../src/lighting/defaultConfig';
import {
  BERLIN_FIX,
  editStartLevel,
  openSampleConfig,
  openSection,
} from '../support/configActions';
import {advanceTime, renderApp, restartApp} from '../support/renderApp';
import {
  enterText,
  openTab,
  press,
  scanController,
} from '../support/userActions';

const DEFAULTS = createDefaultConfig();
const NOTICE_DURATION_MS = 8000;

const getButton = (name) => screen.getByRole('button', {name});

const reopenConfig = async (services) => {
  await restartApp(services);
  await scanController(services);
  await openTab('Config');
};

describe('writing', () => {
  test('an edit is marked, reviewed and written', async () => {
    const {controller} = await openSampleConfig();
    await editStartLevel('60');
    expect(getButton('Start, 60 % · 3000 K, Edited')).toBeOnTheScreen();

    await press('1 change, review');
    expect(
      screen.getByLabelText('Start, Brightness: from 100 % to 60 %'),
    ).toBeOnTheScreen();
    await press('Write to device');

    expect(controller.getState().config.start.level).toBe(60);
    expect(getButton('No changes, review')).toBeOnTheScreen();
  });

  test('a write with an empty field leads to that field and sends nothing', async () => {
    const {controller} = await openSampleConfig();
    await editStartLevel('');
    expect(getButton(/^Start,.*Invalid$/)).toBeOnTheScreen();

    await press('Write to device');
    await press('Start, Enter a whole number from 0 to 100');

    expect(screen.getByLabelText('Brightness in %')).toHaveDisplayValue('');
    expect(controller.getState().config.start.level).toBe(100);
  });

  test('a warning is shown before the write and does not block it', async () => {
    const {controller} = await openSampleConfig({config: {timers: []}});
    await editStartLevel('0');

    await press('Write to device');
    expect(screen.getByText(/^The street is dark/)).toBeOnTheScreen();
    expect(controller.getState().config.start.level).toBe(100);

    await press('Write anyway');
    expect(controller.getState().config.start.level).toBe(0);
  });

  test('a hidden out-of-range value on the controller is reviewed and repaired', async () => {
    const {controller} = await openSampleConfig({
      config: {sensor: {...DEFAULTS.sensor, holdS: 9000}},
    });

    await press('1 change, review');
    await press('Write to device');

    expect(controller.getState().config.sensor.holdS).toBe(3600);
  });

  test.each([
    ['corruptReadBack', 'The read-back did not match'],
    ['disconnectOnWrite', 'Connection lost'],
  ])(
    'the fault %s gives "Not saved to device" and keeps the edits across a restart',
    async (fault, cause) => {
      const {services} = await openSampleConfig();
      await editStartLevel('60');
      services.bleManager.setFault(fault);

      await press('Write to device');
      await advanceTime(NOTICE_DURATION_MS);
      const banner = screen.getByRole('alert', {name: /Your edits are kept/});
      expect(banner).toHaveTextContent(
        new RegExp(`Not saved to device${cause}`),
      );

      services.bleManager.setFault(null);
      await reopenConfig(services);
      expect(getButton(/^Start, 60 %/)).toBeOnTheScreen();
      expect(getButton('Write to device')).toBeEnabled();
    },
  );

  test('a write that the controller took without confirming asks to be repeated', async () => {
    const {services} = await openSampleConfig();
    await editStartLevel('60');
    services.bleManager.setFault('disconnectAfterWrite');
    await press('Write to device');
    services.bleManager.setFault(null);

    await press('Reconnect');
    expect(screen.getByText(/was not confirmed/)).toBeOnTheScreen();

    await press('Write to device');
    expect(screen.queryByText(/was not confirmed/)).not.toBeOnTheScreen();
  });

  test('out of range, the last-read config can be edited but not written', async () => {
    const {services} = await openSampleConfig();
    act(() => services.bleManager.dropLinks());

    await editStartLevel('60');

    expect(getButton('1 change, review')).toBeOnTheScreen();
    expect(getButton('Write to device')).toBeDisabled();
  });

  test('discarding reverts the edits and an unwritten location', async () => {
    const {services} = await openSampleConfig();
    services.position.setFix(BERLIN_FIX);
    await openSection('Daylight gate');
    await press('Timers', 'switch');
    await press('Use phone position');
    await press('Done');
    await press('2 changes, review');
    expect(
      screen.getByLabelText(/Location: from None to 52.52000, 13.40500/),
    ).toBeOnTheScreen();

    await press('Discard changes');
    await press('Discard');

    expect(getButton('No changes, review')).toBeOnTheScreen();
    expect(screen.getByText(/^No location/)).toBeOnTheScreen();
  });

  test('a device without stored settings asks for a connection', async () => {
    const {services} = await openSampleConfig();
    const {entries} = services.keyValueStorage;
    entries.delete(
      [...entries.keys()].find((key) => key.startsWith('config/')),
    );
    await restartApp(services);

    await press(/^Options for/);
    await press('Show last-read settings');

    expect(screen.getByText('Settings not read yet')).toBeOnTheScreen();
  });

  test('a config of a newer format cannot be edited', async () => {
    await openSampleConfig({config: {version: 2}});

    expect(screen.getByText('Polelux needs an update')).toBeOnTheScreen();
    expect(screen.queryByText('Write to device')).not.toBeOnTheScreen();
  });
});

describe('when the controller changed after the edits were started', () => {
  // A second phone writes start level 30 while this one holds an edit to 60.
  const createConflict = async () => {
    const {services, controller} = await openSampleConfig();
    await editStartLevel('60');
    screen.unmount();
    services.bleManager.dropLinks();
    await renderApp({...services, keyValueStorage: new FakeKeyValueStorage()});
    await scanController(services);
    await openTab('Config');
    await editStartLevel('30');
    await press('Write to device');
    await reopenConfig(services);
    return controller;
  };

  test('the write waits for "Keep my edits"', async () => {
    const controller = await createConflict();
    expect(getButton('Write to device')).toBeDisabled();

    await press('Keep my edits');
    await press('Write to device');

    expect(controller.getState().config.start.level).toBe(60);
  });

  test('"Use the controller’s" drops the edits', async () => {
    await createConflict();

    await press('Use the controller’s');

    expect(getButton('Start, 30 % · 3000 K')).toBeOnTheScreen();
  });
});

describe('sections', () => {
  test('address 0 is an address, and broadcast clears it', async () => {
    const {controller} = await openSampleConfig({config: {daliAddress: 12}});
    const writeOutput = async (editOutput) => {
      await openSection('Output');
      await editOutput();
      await press('Done');
      await press('Write to device');
      return controller.getState().config.daliAddress;
    };

    expect(await writeOutput(() => enterText('Address', '0'))).toBe(0);
    expect(await writeOutput(() => press('Broadcast', 'radio'))).toBeNull();
  });

  test('without DT8 no section has a colour control', async () => {
    await openSampleConfig({
      config: {
        dt8: false,
        sensor: {...DEFAULTS.sensor, enabled: true},
        pst: {...DEFAULTS.pst, stages: 2},
      },
    });
    const expectNoColourControl = () => {
      expect(screen.getAllByLabelText(/brightness in %/i)).not.toEqual([]);
      expect(screen.queryByLabelText(/colour/i)).not.toBeOnTheScreen();
    };

    for (const title of ['Start', 'Sensor', 'Power-reduction steps']) {
      await openSection(title);
      expectNoColourControl();
      await press('Done');
    }
    await openSection('Timers');
    await press(/Timer 1/);
    expectNoColourControl();
  });

  test('a section that the device lacks gives the reason and does not open', async () => {
    await openSampleConfig({info: {inputs: ['ntc']}});

    expect(
      screen.getByText('This device has no presence sensor input.'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^Sensor/})).toBeNull();
  });

  test('each field reaches the controller', async () => {
    const {controller} = await openSampleConfig();
    const fillSection = async (title, switchOn, textsByLabel) => {
      await openSection(title);
      await press(...switchOn);
      for (const [label, text] of Object.entries(textsByLabel)) {
        await enterText(label, text);
      }
      await press('Done');
    };

    await openSection('Start');
    await enterText('Colour temperature in K', '2500');
    await press('Done');
    await fillSection('Sensor', ['Presence sensor', 'switch'], {
      'Brightness in %': '90',
      'Colour temperature in K': '4000',
      'Hold time in s': ' 120 ',
      'Fade-in in s': '0,5',
      'Fade-out in s': '7',
    });
    await fillSection('Temperature', ['NTC probe', 'switch'], {
      'Maximum temperature in °C': '95',
    });
    await fillSection(
      'Insect-friendly dimming',
      ['Insect-friendly dimming', 'switch'],
      {'Temperature limit in °C': '-5'},
    );
    await fillSection('Power-reduction steps', ['Two steps', 'radio'], {
      'Step 1 brightness in %': '55',
      'Step 1 colour in K': '2700',
      'Step delay in min': '720',
      'Step 2 brightness in %': '25',
      'Step 2 colour in K': '2200',
      'Fade time in s': '3',
    });
    await press('Write to device');

    expect(controller.getState().config).toMatchObject({
      start: {cctK: 2500},
      sensor: {
        enabled: true,
        level: 90,
        cctK: 4000,
        holdS: 120,
        fadeInS: 0.5,
        fadeOutS: 7,
      },
      temp: {ntcEnabled: true, maxC: 95},
      insectDim: {enabled: true, limitC: -5},
      pst: {
        stages: 2,
        level1: 55,
        cct1K: 2700,
        delayMin: 720,
        level2: 25,
        cct2K: 2200,
        fadeS: 3,
      },
    });
  });
});
