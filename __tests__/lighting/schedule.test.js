import {MINUTE_MS} from '../../src/lighting/calendar';
import {getTimerTime, listTimerEvents} from '../../src/lighting/schedule';
import {
  BERLIN,
  MELBOURNE,
  ORIGIN,
  REYKJAVIK,
  TROMSO,
  buildConfig,
  buildDateTimer,
  buildSunTimer,
  createSiteAt,
  createSiteWithoutLocation,
  formatUtc,
} from './fixtures';

const listEvents = (location, timers, [start, end]) =>
  listTimerEvents({
    timers: buildConfig({timers}).timers,
    site: createSiteAt(location),
    startTime: Date.parse(start),
    endTime: Date.parse(end),
  });

const listEventTimes = (...args) =>
  listEvents(...args).map(({time}) => formatUtc(time));

const BERLIN_WEEK = ['2026-06-01T00:00+02:00', '2026-06-07T23:59+02:00'];

describe('daylight saving', () => {
  const timers = [{time: '22:00'}, {time: '02:30'}, {time: '05:00'}];

  test.each([
    [
      'Berlin',
      BERLIN,
      ['2026-03-28T12:00+01:00', '2026-03-29T12:00+02:00'],
      ['2026-03-28T21:00Z', '2026-03-29T01:00Z', '2026-03-29T03:00Z'],
    ],
    [
      'Melbourne',
      MELBOURNE,
      ['2026-10-03T12:00+10:00', '2026-10-04T12:00+11:00'],
      ['2026-10-03T12:00Z', '2026-10-03T16:00Z', '2026-10-03T18:00Z'],
    ],
  ])(
    'a skipped time fires at the change in %s',
    (_, location, range, expected) => {
      expect(listEventTimes(location, timers, range)).toEqual(expected);
    },
  );

  test.each([
    [
      'Berlin',
      BERLIN,
      ['2026-10-24T12:00+02:00', '2026-10-25T12:00+01:00'],
      ['2026-10-24T20:00Z', '2026-10-25T00:30Z', '2026-10-25T04:00Z'],
    ],
    [
      'Melbourne',
      MELBOURNE,
      ['2026-04-04T12:00+11:00', '2026-04-05T12:00+10:00'],
      ['2026-04-04T11:00Z', '2026-04-04T15:30Z', '2026-04-04T19:00Z'],
    ],
  ])('a repeated time fires once in %s', (_, location, range, expected) => {
    expect(listEventTimes(location, timers, range)).toEqual(expected);
  });

  test('a sunrise timer follows the sun, not the clock change', () => {
    const range = ['2026-03-29T00:00Z', '2026-03-29T12:00Z'];
    expect(listEventTimes(BERLIN, [buildSunTimer('sunrise')], range)).toEqual([
      '2026-03-29T04:48Z',
    ]);
  });
});

describe('days', () => {
  test('weekdays run from Monday 1 to Sunday 7', () => {
    expect(
      listEventTimes(BERLIN, [{time: '00:30', weekdays: [1, 7]}], BERLIN_WEEK),
    ).toEqual(['2026-05-31T22:30Z', '2026-06-06T22:30Z']);
  });

  test('a disabled timer never fires', () => {
    expect(listEvents(BERLIN, [{enabled: false}], BERLIN_WEEK)).toEqual([]);
  });

  test('a date timer on 29 February fires once', () => {
    const range = ['2027-01-01T00:00Z', '2033-01-01T00:00Z'];
    expect(
      listEventTimes(ORIGIN, [buildDateTimer('2028-02-29')], range),
    ).toEqual(['2028-02-29T22:00Z']);
  });

  test('a sunset timer fires on 29 February at latitude and longitude 0', () => {
    const range = ['2028-02-29T00:00Z', '2028-03-01T00:00Z'];
    expect(listEventTimes(ORIGIN, [buildSunTimer('sunset')], range)).toEqual([
      '2028-02-29T18:16Z',
    ]);
  });
});

describe('sun timers', () => {
  test('a sunset after midnight belongs to the weekday before', () => {
    const range = ['2026-06-20T12:00Z', '2026-06-23T12:00Z'];
    const timer = buildSunTimer('sunset', {weekdays: [7]});
    expect(listEventTimes(REYKJAVIK, [timer], range)).toEqual([
      expect.stringMatching(/^2026-06-22T00:0[34]Z/),
    ]);
  });

  test('an offset past midnight keeps the weekday of the sunset', () => {
    const timer = buildSunTimer('sunset', {offsetMin: 180, weekdays: [1]});
    // Tuesday 00:19 local time.
    expect(listEventTimes(BERLIN, [timer], BERLIN_WEEK)).toEqual([
      expect.stringMatching(/^2026-06-01T22:(18|19|20)Z/),
    ]);
  });

  test('an offset before midnight keeps the weekday of the sunrise', () => {
    const range = ['2026-06-19T12:00Z', '2026-06-23T12:00Z'];
    const timer = buildSunTimer('sunrise', {offsetMin: -180, weekdays: [7]});
    expect(listEventTimes(REYKJAVIK, [timer], range)).toEqual([
      '2026-06-20T23:55Z',
    ]);
  });

  test.each([
    ['polar day', ['2026-06-01T00:00Z', '2026-07-01T00:00Z']],
    ['polar night', ['2026-12-05T00:00Z', '2027-01-05T00:00Z']],
  ])('do not fire in %s', (_, range) => {
    const timers = [buildSunTimer('sunrise'), buildSunTimer('sunset')];
    expect(listEvents(TROMSO, timers, range)).toEqual([]);
  });
});

describe('at the same minute', () => {
  const range = ['2026-06-01T12:00Z', '2026-06-02T00:00Z'];

  test('the later timer in the list wins', () => {
    const events = listEvents(BERLIN, [{level: 10}, {level: 20}], range);
    expect(events.pop().timer.level).toBe(20);
  });

  test('a date timer wins over a later weekday timer', () => {
    const timers = [buildDateTimer('2026-06-01', {level: 10}), {level: 20}];
    expect(listEvents(BERLIN, timers, range).pop().timer.level).toBe(10);
  });
});

describe('getTimerTime', () => {
  const date = '2026-06-01';
  const site = createSiteAt(BERLIN);

  test('ignores the weekdays', () => {
    const timer = {mode: 'weekday', time: '22:00', weekdays: [3]};
    expect(formatUtc(getTimerTime(timer, {site, date}))).toBe(
      '2026-06-01T20:00Z',
    );
  });

  test('adds the offset to the sun event', () => {
    const getTime = (offsetMin) =>
      getTimerTime(buildSunTimer('sunset', {offsetMin}), {site, date});
    expect(getTime(10) - getTime(0)).toBe(10 * MINUTE_MS);
  });

  test('is null for a sun timer without a location', () => {
    expect(
      getTimerTime(buildSunTimer('sunset'), {
        site: createSiteWithoutLocation(),
        date,
      }),
    ).toBeNull();
  });

  test('is null while the offset is not a number', () => {
    expect(
      getTimerTime(buildSunTimer('sunset', {offsetMin: ''}), {site, date}),
    ).toBeNull();
  });
});
