export const clock = {
  now: () => Date.now(),

  /** Minutes east of UTC in the phone's time zone at `epochMs`. */
  // Subtraction, because negating the offset of UTC would give -0.
  getUtcOffsetMin: (epochMs) => 0 - new Date(epochMs).getTimezoneOffset(),
};
