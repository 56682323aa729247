// A period is `{startTime, endTime}`; it includes startTime and excludes endTime.
// Lists of periods are sorted and do not overlap.

/** Returns the parts of `periods` within `bounds`, keeping their other fields. */
export const clipPeriods = (periods, bounds) =>
  periods
    .map((period) => ({
      ...period,
      startTime: Math.max(period.startTime, bounds.startTime),
      endTime: Math.min(period.endTime, bounds.endTime),
    }))
    .filter(({startTime, endTime}) => startTime < endTime);

/** Returns the parts of `bounds` that no period covers. */
export const invertPeriods = (periods, bounds) => {
  const gaps = [];
  let startTime = bounds.startTime;
  for (const period of clipPeriods(periods, bounds)) {
    gaps.push({startTime, endTime: period.startTime});
    startTime = period.endTime;
  }
  gaps.push({startTime, endTime: bounds.endTime});
  return gaps.filter((gap) => gap.startTime < gap.endTime);
};

export const intersectPeriods = (periodsA, periodsB) => {
  const intersections = [];
  let indexA = 0;
  let indexB = 0;
  while (indexA < periodsA.length && indexB < periodsB.length) {
    const a = periodsA[indexA];
    const b = periodsB[indexB];
    const startTime = Math.max(a.startTime, b.startTime);
    const endTime = Math.min(a.endTime, b.endTime);
    if (startTime < endTime) {
      intersections.push({startTime, endTime});
    }
    if (a.endTime < b.endTime) {
      indexA++;
    } else {
      indexB++;
    }
  }
  return intersections;
};

/** Joins periods that touch or overlap. They must be sorted by startTime. */
export const mergePeriods = (periods) => {
  const mergedPeriods = [];
  for (const {startTime, endTime} of periods) {
    const previous = mergedPeriods[mergedPeriods.length - 1];
    if (previous && startTime <= previous.endTime) {
      previous.endTime = Math.max(previous.endTime, endTime);
    } else {
      mergedPeriods.push({startTime, endTime});
    }
  }
  return mergedPeriods;
};
