/**
 * Applies the priorities sensor, power reduction, timer and start, and the gate.
 * `timer` is the active timer or null; `step` is the power-reduction step, or 0.
 * Returns `{state, level, cctK, isGated}`.
 */
export const resolveAutomaticOutput = ({
  config,
  timer,
  isDaylight,
  step = 0,
  hasMotion = false,
}) => {
  const {daylightGate, pst, sensor} = config;
  const base = timer ?? config.start;
  const isBaseGated =
    isDaylight && (timer ? daylightGate.timers : daylightGate.idle);
  let output = {
    state: timer ? 'timer' : 'idle',
    level: isBaseGated ? 0 : base.level,
    cctK: base.cctK,
    isGated: isBaseGated,
  };
  if (step > 0) {
    output =
      isDaylight && daylightGate.pst
        ? {...output, isGated: true}
        : {
            state: 'pst',
            level: Math.min(base.level, step === 1 ? pst.level1 : pst.level2),
            cctK: step === 1 ? pst.cct1K : pst.cct2K,
            isGated: false,
          };
  }
  if (hasMotion) {
    output =
      isDaylight && daylightGate.sensor
        ? {...output, isGated: true}
        : {
            state: 'sensor',
            level: Math.max(output.level, sensor.level),
            cctK: sensor.cctK,
            isGated: false,
          };
  }
  return output;
};
