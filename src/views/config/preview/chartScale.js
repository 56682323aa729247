/** Returns the horizontal position of `time` in a preview, from 0 to 100. */
export const getPositionPct = ({startTime, endTime}, time) =>
  ((time - startTime) / (endTime - startTime)) * 100;
