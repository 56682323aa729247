/** Starts online. Listeners are called on a change, not on subscription. */
export class FakeNetwork {
  #isOnline = true;
  #listeners = new Set();

  setOnline = (isOnline) => {
    if (isOnline !== this.#isOnline) {
      this.#isOnline = isOnline;
      this.#listeners.forEach((listener) => listener(isOnline));
    }
  };

  isOnline = async () => this.#isOnline;

  subscribe = (listener) => {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  };
}
