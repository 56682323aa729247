import isEqual from 'fast-deep-equal';
import {SECTIONS} from './configText';
import {listSectionRows} from './sectionRows';
import {getTimerLabel, summarizeTimer} from './timerText';

const NO_TIMER = 'None';

const listFieldChanges = (sectionKey, before, after) => {
  const beforeRows = listSectionRows(sectionKey, before);
  return listSectionRows(sectionKey, after)
    .map((row, index) => ({...row, previousValue: beforeRows[index].value}))
    .filter(
      ({isInUse, value, previousValue}) => isInUse && value !== previousValue,
    )
    .map(({label, value, previousValue}) => ({
      label,
      before: previousValue,
      after: value,
    }));
};

/**
 * Returns, for each entry of `afterTimers`, the index of its counterpart in
 * `beforeTimers` or -1. Equal text also pairs, as a profile brings its own ids.
 */
const matchTimers = (beforeTimers, afterTimers) => {
  const beforeIndexes = afterTimers.map(() => -1);
  for (const field of ['id', 'text']) {
    afterTimers.forEach((timer, afterIndex) => {
      if (beforeIndexes[afterIndex] === -1) {
        beforeIndexes[afterIndex] = beforeTimers.findIndex(
          (candidate, index) =>
            candidate[field] === timer[field] && !beforeIndexes.includes(index),
        );
      }
    });
  }
  return beforeIndexes;
};

const listTimerChanges = (before, after) => {
  // Both sides use the new output mode, so switching DT8 changes no timer's text.
  const [beforeTimers, afterTimers] = [before, after].map(({timers}) =>
    timers.map((timer) => ({id: timer.id, text: summarizeTimer(timer, after)})),
  );
  const beforeIndexes = matchTimers(beforeTimers, afterTimers);
  const keptIndexes = beforeIndexes.filter((index) => index !== -1);
  const formatOrder = (indexes) => indexes.map((index) => index + 1).join(', ');
  return [
    ...beforeTimers
      .filter((_, index) => !keptIndexes.includes(index))
      .map(({text}) => ({
        label: 'Removed timer',
        before: text,
        after: NO_TIMER,
      })),
    ...afterTimers.map(({text}, index) => ({
      label: getTimerLabel(index),
      before: beforeTimers[beforeIndexes[index]]?.text ?? NO_TIMER,
      after: text,
    })),
    {
      label: 'Order',
      before: formatOrder([...keptIndexes].sort((a, b) => a - b)),
      after: formatOrder(keptIndexes),
    },
  ].filter((change) => change.before !== change.after);
};

const describeUnusedValueChange = (before, after) => {
  const {key, title} =
    SECTIONS.find(
      (section) => !isEqual(before[section.key], after[section.key]),
    ) ?? SECTIONS[0];
  return {
    section: key,
    sectionTitle: title,
    label: 'Settings not in use',
    before: 'Old values',
    after: 'New values',
  };
};

/**
 * Returns `[{section, sectionTitle, label, before, after}]` for the settings in
 * use. If the configs differ only elsewhere, one entry says so. Accepts drafts.
 */
export const listConfigChanges = (before, after) => {
  const changes = SECTIONS.flatMap(({key, title}) =>
    (key === 'timers'
      ? listTimerChanges(before, after)
      : listFieldChanges(key, before, after)
    ).map((change) => ({section: key, sectionTitle: title, ...change})),
  );
  return changes.length === 0 && !isEqual(before, after)
    ? [describeUnusedValueChange(before, after)]
    : changes;
};
