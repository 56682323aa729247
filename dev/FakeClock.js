/** Follows Date.now(), and so Jest's fake timers, in the process's time zone. */
export class FakeClock {
  #shiftMs = 0;

  /** Moves the clock to `epochMs`, from where it keeps running. */
  setTime = (epochMs) => {
    this.#shiftMs = epochMs - Date.now();
  };

  now = () => Date.now() + this.#shiftMs;

  // Subtraction, because negating the offset of UTC would give -0.
  getUtcOffsetMin = (epochMs) => 0 - new Date(epochMs).getTimezoneOffset();
}
