import {MINUTE_MS} from '../lighting/calendar';
import {getCctRange} from '../lighting/capabilities';
import {fitColourToLamp} from '../lighting/colourFields';
import {getPowerOnWindow, getWriteWindow} from '../lighting/schedule';
import {createAutomation} from './lampAutomation';
import {
  createSettledFade,
  getAutomaticFadeS,
  getFadeOutput,
  redirectFade,
} from './lampFade';
import {
  THERMAL_LIMIT_PCT,
  isInsectDimDue,
  isThermalLimitActive,
} from './lampTemperature';

const DEFAULT_TEMP_C = 25;
const BLINK_PHASE_MS = 600;
const BLINK_PHASE_COUNT = 6;
// Twice the longest fade: earlier changes no longer show in the output.
const REPLAY_MS = 2 * MINUTE_MS;

/**
 * What the luminaire does, as described in docs/lighting.md. It sets no timeout:
 * each call first catches up to `getTime()`, the controller's clock in epoch ms.
 * A new lamp behaves as after a write, with passers-by off, and was powered on at
 * `tempC`.
 */
export const createLamp = ({
  info,
  config,
  site,
  getTime,
  tempC = DEFAULT_TEMP_C,
}) => {
  const automation = createAutomation();
  let time = getTime();
  let areSunTimersActive = true;
  let powerOnTempC = tempC;
  let isThermalLimited = false;
  let override = null;
  let blinkStartTime = -Infinity;
  let automaticOutput;
  let fade;

  const isInsectDimActive = () =>
    override === null && isInsectDimDue({config, info, tempC, powerOnTempC});

  const getTarget = () => {
    const cctK = isInsectDimActive()
      ? getCctRange(info).min
      : (override?.cctK ?? automaticOutput.cctK);
    return {
      level: (override ?? automaticOutput).level,
      cctK: fitColourToLamp(cctK, {config, info}),
    };
  };

  /** Moves to the current target with the configured fade. */
  const updateOutput = () => {
    const previousState = automaticOutput.state;
    automaticOutput = automation.evaluateOutput(time);
    const fadeS =
      override?.fadeS ??
      getAutomaticFadeS(config, previousState, automaticOutput.state);
    fade = redirectFade(fade, {target: getTarget(), time, fadeS});
  };

  /** Moves to the current target at once. */
  const settleOutput = () => {
    automaticOutput = automation.evaluateOutput(time);
    fade = createSettledFade(getTarget());
  };

  const updateThermalLimit = () => {
    const wasActive = isThermalLimited;
    isThermalLimited = isThermalLimitActive({config, tempC, wasActive});
  };

  const restartTimers = (timerWindow = getWriteWindow(time)) => {
    automation.restartTimers({config, site, areSunTimersActive, timerWindow});
    settleOutput();
  };

  const handleClockChange = () => {
    const previousTime = time;
    time = getTime();
    automation.shiftInputs(previousTime, time);
    blinkStartTime += time - previousTime;
    restartTimers();
  };

  const advanceTime = () => {
    const now = getTime();
    if (now < time) {
      handleClockChange();
      return;
    }
    if (now - time > REPLAY_MS) {
      time = now - REPLAY_MS;
      settleOutput();
    }
    while (time < now) {
      time = automation.getNextChangeTime(time, now);
      updateOutput();
    }
  };

  const createCommand =
    (applyCommand) =>
    (...args) => {
      advanceTime();
      applyCommand(...args);
      updateOutput();
    };

  const getStatus = () => {
    advanceTime();
    const {level, cctK} = getFadeOutput(fade, time);
    const blinkPhase = Math.floor((time - blinkStartTime) / BLINK_PHASE_MS);
    const blinkLevel = blinkPhase % 2 === 0 ? 100 : 0;
    return {
      state: automaticOutput.state,
      tempC,
      outputPct: Math.min(
        Math.round(blinkPhase < BLINK_PHASE_COUNT ? blinkLevel : level),
        isThermalLimited ? THERMAL_LIMIT_PCT : 100,
      ),
      cctK: cctK === null ? null : Math.round(cctK),
      isOverridden: override !== null,
      isGated: override === null && automaticOutput.isGated,
      isThermalLimited,
      isInsectDimActive: isInsectDimActive(),
    };
  };

  updateThermalLimit();
  restartTimers();

  return {
    getStatus,
    handleClockChange,
    applyConfig: createCommand((newConfig, options) => {
      config = newConfig;
      areSunTimersActive = options.areSunTimersActive;
      override = null;
      updateThermalLimit();
      restartTimers();
    }),
    setSite: createCommand((newSite) => {
      site = newSite;
      restartTimers();
    }),
    startSunTimers: createCommand(() => {
      areSunTimersActive = true;
      restartTimers();
    }),
    setOverride: createCommand((newOverride) => {
      override = newOverride;
    }),
    clearOverride: createCommand(() => {
      if (override !== null) {
        override = null;
        settleOutput();
      }
    }),
    identify: createCommand(() => {
      blinkStartTime = time;
    }),
    triggerMotion: createCommand(() => automation.motion.triggerMotion(time)),
    setPassersByEnabled: createCommand((isEnabled) =>
      automation.motion.setPassersByEnabled(time, isEnabled),
    ),
    setPowerReductionInput: createCommand((isActive) =>
      automation.setReductionInput(time, isActive),
    ),
    setTemperature: createCommand((newTempC) => {
      tempC = newTempC;
      updateThermalLimit();
    }),
    cyclePower: createCommand(() => {
      override = null;
      blinkStartTime = -Infinity;
      powerOnTempC = tempC;
      automation.resetInputs(time);
      restartTimers(getPowerOnWindow(site, time));
    }),
  };
};
