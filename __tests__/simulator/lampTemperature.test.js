import {createTestLamp} from './lampFixture';

const listStatusValues = (lamp, field, temperaturesC) =>
  temperaturesC.map((tempC) => {
    lamp.setTemperature(tempC);
    return lamp.getStatus()[field];
  });

describe('thermal limit', () => {
  const temp = {ntcEnabled: true, maxC: 85};

  test('caps at 30 % above the maximum until it has cooled by 5 °C', () => {
    expect(
      listStatusValues(
        createTestLamp({temp}),
        'outputPct',
        [85, 86, 81, 80, 84],
      ),
    ).toEqual([100, 30, 30, 100, 100]);
  });

  test('never raises the output', () => {
    expect(
      listStatusValues(
        createTestLamp({temp, start: {level: 10}}),
        'outputPct',
        [90],
      ),
    ).toEqual([10]);
  });

  test('also caps live control', () => {
    const lamp = createTestLamp({temp});
    lamp.setOverride({level: 80, cctK: null, fadeS: 0});
    lamp.setTemperature(90);
    expect(lamp.getStatus()).toMatchObject({
      outputPct: 30,
      isThermalLimited: true,
    });
  });

  test('needs the NTC', () => {
    expect(listStatusValues(createTestLamp(), 'outputPct', [110])).toEqual([
      100,
    ]);
  });
});

describe('insect-friendly dimming', () => {
  const createInsectLamp = (mode, info) =>
    createTestLamp(
      {dt8: true, insectDim: {enabled: true, limitC: 15, mode}},
      {info: {cctMinK: 2400, ...info}},
    );

  test("permanent mode gives the lamp's warmest colour at or below the limit", () => {
    expect(
      listStatusValues(createInsectLamp('permanent'), 'cctK', [16, 15, 16]),
    ).toEqual([3000, 2400, 3000]);
  });

  test('start-only mode checks at power-on only', () => {
    const lamp = createInsectLamp('startOnly');
    expect(listStatusValues(lamp, 'cctK', [10])).toEqual([3000]);
    lamp.cyclePower();
    expect(listStatusValues(lamp, 'cctK', [30])).toEqual([2400]);
  });

  test('firmware 1.79 has no permanent mode', () => {
    const lamp = createInsectLamp('permanent', {firmware: '1.79'});
    expect(listStatusValues(lamp, 'isInsectDimActive', [10])).toEqual([false]);
  });

  test('live control sets its own colour', () => {
    const lamp = createInsectLamp('permanent');
    lamp.setOverride({level: 100, cctK: 5000, fadeS: 0});
    expect(listStatusValues(lamp, 'cctK', [10])).toEqual([5000]);
  });

  test('needs DT8', () => {
    const lamp = createTestLamp({
      insectDim: {enabled: true, mode: 'permanent'},
    });
    expect(listStatusValues(lamp, 'isInsectDimActive', [0])).toEqual([false]);
  });
});
