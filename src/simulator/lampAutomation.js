import {resolveAutomaticOutput} from '../lighting/automaticOutput';
import {MINUTE_MS} from '../lighting/calendar';
import {isSunTimer} from '../lighting/capabilities';
import {isDaylightAt, listDaylightPeriods} from '../lighting/daylight';
import {getActiveTimer, listTimerEvents} from '../lighting/schedule';
import {createMotionSource} from './lampMotion';

/**
 * The lamp's automatic output over time: timers, gate, sensor and power reduction.
 * Call restartTimers first. Until the next restart, time must not go backwards.
 */
export const createAutomation = () => {
  const motion = createMotionSource();
  let config;
  let site;
  let timers;
  let timerWindow;
  let lastEvent;
  let evaluatedTime;
  let reductionStartTime = null;

  const listEvents = (startTime, endTime) =>
    listTimerEvents({timers, site, startTime, endTime});

  const getStep2Time = () =>
    reductionStartTime !== null && config.pst.stages === 2
      ? reductionStartTime + config.pst.delayMin * MINUTE_MS
      : Infinity;

  const getStep = (time) => {
    if (reductionStartTime === null || config.pst.stages === 0) {
      return 0;
    }
    return time >= getStep2Time() ? 2 : 1;
  };

  return {
    motion,

    restartTimers: (settings) => {
      ({config, site, timerWindow} = settings);
      timers = config.timers.filter(
        (timer) => settings.areSunTimersActive || !isSunTimer(timer),
      );
      lastEvent = null;
      evaluatedTime = timerWindow.lookbackTime;
    },

    /** Returns `{state, level, cctK, isGated}` at `time`. */
    evaluateOutput: (time) => {
      lastEvent = listEvents(evaluatedTime, time).pop() ?? lastEvent;
      evaluatedTime = time;
      const {enabled, holdS} = config.sensor;
      return resolveAutomaticOutput({
        config,
        timer: getActiveTimer({timerWindow, lastEvent, time}),
        isDaylight: isDaylightAt(site, time),
        step: getStep(time),
        hasMotion: enabled && motion.isHolding(time, holdS),
      });
    },

    /** Returns when the output can next change after `startTime`, or `endTime`. */
    getNextChangeTime: (startTime, endTime) =>
      Math.min(
        endTime,
        ...[
          timerWindow.activeTime,
          getStep2Time(),
          ...motion.listChangeTimes(startTime, config.sensor.holdS),
          ...listEvents(startTime, endTime).map(({time}) => time),
          ...listDaylightPeriods(site, {startTime, endTime}).flatMap(
            (period) => [period.startTime, period.endTime],
          ),
        ].filter((time) => time > startTime),
      ),

    setReductionInput: (time, isActive) => {
      reductionStartTime = isActive ? (reductionStartTime ?? time) : null;
    },

    /** Ends the sensor's hold and restarts the step delay. */
    resetInputs: (time) => {
      motion.reset(time);
      reductionStartTime = reductionStartTime === null ? null : time;
    },

    /** Keeps the elapsed step delay when the clock jumps to `time`. */
    shiftInputs: (previousTime, time) => {
      motion.reset(time);
      if (reductionStartTime !== null) {
        reductionStartTime += time - previousTime;
      }
    },
  };
};
