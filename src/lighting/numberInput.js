const MAX_INPUT_LENGTH = 64;
const NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/**
 * Parses a typed decimal number. Accepts a decimal comma, surrounding spaces and
 * the minus sign U+2212. Returns null for empty or any other text.
 */
export const parseNumberInput = (text) => {
  if (text.length > MAX_INPUT_LENGTH) {
    return null;
  }
  const normalizedText = text.trim().replace(',', '.').replace('−', '-');
  // Adding 0 turns -0 into 0.
  return NUMBER_PATTERN.test(normalizedText)
    ? Number(normalizedText) + 0
    : null;
};
