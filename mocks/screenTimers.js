// Screen tests start on a winter evening, in virtual time.
beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-01-12T19:00:00+01:00')});
});

afterEach(() => {
  jest.clearAllTimers();
});
