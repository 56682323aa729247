/** A fade that has already reached `output`, which is `{level, cctK}`. */
export const createSettledFade = (output) => ({
  from: output,
  to: output,
  startTime: 0,
  durationMs: 0,
});

/** Returns the unrounded `{level, cctK}` of `fade` at `time`. */
export const getFadeOutput = ({from, to, startTime, durationMs}, time) => {
  if (durationMs === 0 || time >= startTime + durationMs) {
    return to;
  }
  const interpolateValue = (fromValue, toValue) =>
    fromValue + ((toValue - fromValue) * (time - startTime)) / durationMs;
  return {
    level: interpolateValue(from.level, to.level),
    cctK: to.cctK === null ? null : interpolateValue(from.cctK, to.cctK),
  };
};

/** Returns a fade from the output at `time` to `target`, or `fade` if it leads there. */
export const redirectFade = (fade, {target, time, fadeS}) =>
  target.level === fade.to.level && target.cctK === fade.to.cctK
    ? fade
    : {
        from: getFadeOutput(fade, time),
        to: target,
        startTime: time,
        durationMs: fadeS * 1000,
      };

/** Returns the configured fade time for a change between two automatic states. */
export const getAutomaticFadeS = (config, previousState, state) => {
  if (state === 'sensor') {
    return config.sensor.fadeInS;
  }
  if (previousState === 'sensor') {
    return config.sensor.fadeOutS;
  }
  return state === 'pst' || previousState === 'pst' ? config.pst.fadeS : 0;
};
