import fc from 'fast-check';
import {DAY_MS} from '../../src/lighting/calendar';
import {createSite} from '../../src/lighting/site';
import {buildUtcOffsets, getOffsetMin} from '../../src/lighting/utcOffsets';
import {PROPERTY_OPTIONS, createZoneClock} from './fixtures';

test('lists the exact moments of the daylight-saving changes', () => {
  const {offsetMin, transitions} = buildUtcOffsets(
    createZoneClock('Europe/Berlin'),
  );
  expect(offsetMin).toBe(60);
  expect(transitions.slice(0, 2)).toEqual([
    [Date.parse('2026-03-29T01:00Z') / 1000, 120],
    [Date.parse('2026-10-25T01:00Z') / 1000, 60],
  ]);
});

test('a zone without daylight saving has no transitions', () => {
  expect(buildUtcOffsets(createZoneClock('Asia/Kathmandu'))).toEqual({
    offsetMin: 345,
    transitions: [],
  });
});

test('an offset of -0 is stored as 0', () => {
  const clock = {now: () => 0, getUtcOffsetMin: () => -0};
  expect(buildUtcOffsets(clock).offsetMin).toBe(0);
});

test.each([
  'Europe/Berlin',
  'America/St_Johns',
  'Australia/Lord_Howe',
  'Africa/Casablanca',
])('agrees with %s for 20 years', (zone) => {
  const clock = createZoneClock(zone, '2026-02-03T04:05:06.789Z');
  const utcOffsets = buildUtcOffsets(clock);
  const timeArbitrary = fc.integer({
    min: clock.now(),
    max: clock.now() + 20 * 365 * DAY_MS,
  });
  fc.assert(
    fc.property(timeArbitrary, (time) => {
      expect(getOffsetMin(utcOffsets, time)).toBe(clock.getUtcOffsetMin(time));
    }),
    PROPERTY_OPTIONS,
  );
});

test('a site for a past date knows the offset of that date', () => {
  const clock = createZoneClock('Europe/Berlin', '2026-12-01T00:00Z');
  const site = createSite({location: null, clock, date: '2026-07-01'});
  expect(getOffsetMin(site.utcOffsets, Date.parse('2026-07-01T12:00Z'))).toBe(
    120,
  );
});
