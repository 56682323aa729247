export class FakeHaptics {
  /** 'success' or 'failure' for each signal, in call order. */
  signals = [];

  signalSuccess = () => {
    this.signals.push('success');
  };

  signalFailure = () => {
    this.signals.push('failure');
  };
}
