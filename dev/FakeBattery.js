export class FakeBattery {
  #levelPct = 80;

  /** `levelPct` is 0 to 100, or null for an unknown level. */
  setLevelPct = (levelPct) => {
    this.#levelPct = levelPct;
  };

  getLevelPct = async () => this.#levelPct;
}
