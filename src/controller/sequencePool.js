const SEQUENCE_COUNT = 256;

/**
 * Hands out SMP's 8-bit sequence numbers in rotation. A number stays reserved
 * until it is released, so a late reply cannot match a newer request.
 */
export const createSequencePool = () => {
  const reservedSequences = new Set();
  let nextSequence = 0;

  /** Returns null if all numbers are reserved. */
  const reserveSequence = () => {
    if (reservedSequences.size === SEQUENCE_COUNT) {
      return null;
    }
    let sequence = nextSequence;
    while (reservedSequences.has(sequence)) {
      sequence = (sequence + 1) % SEQUENCE_COUNT;
    }
    reservedSequences.add(sequence);
    nextSequence = (sequence + 1) % SEQUENCE_COUNT;
    return sequence;
  };

  const releaseSequence = (sequence) => reservedSequences.delete(sequence);

  return {reserveSequence, releaseSequence};
};
