const BERLIN = {lat: 52.52, lon: 13.405, accuracyM: 8};

const waitForDelay = (delayMs) =>
  new Promise((resolve) => setTimeout(resolve, delayMs));

/** A phone position that starts in Berlin and answers at once. */
export class FakePosition {
  #clock;
  #fix = BERLIN;
  #delayMs = 0;

  constructor({clock}) {
    this.#clock = clock;
  }

  /** `fix` is `{lat, lon, accuracyM}`, or null for no reception. */
  setFix = (fix) => {
    this.#fix = fix;
  };

  setDelay = (delayMs) => {
    this.#delayMs = delayMs;
  };

  getFix = async ({timeoutMs}) => {
    const delayMs = this.#delayMs;
    if (delayMs > 0) {
      await waitForDelay(Math.min(delayMs, timeoutMs));
    }
    if (delayMs > timeoutMs || this.#fix === null) {
      return null;
    }
    return {...this.#fix, timestamp: this.#clock.now()};
  };
}
