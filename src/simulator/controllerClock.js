/** A settable clock that runs `timeScale` times as fast as the phone's `clock`. */
export const createControllerClock = (clock) => {
  let phoneReferenceTime = clock.now();
  let referenceTime = phoneReferenceTime;
  let timeScale = 1;

  const getTime = () =>
    referenceTime + (clock.now() - phoneReferenceTime) * timeScale;

  const setTime = (epochMs) => {
    phoneReferenceTime = clock.now();
    referenceTime = epochMs;
  };

  const setTimeScale = (nextTimeScale) => {
    setTime(getTime());
    timeScale = nextTimeScale;
  };

  return {getTime, setTime, getTimeScale: () => timeScale, setTimeScale};
};
