/** Absorbs binary floating-point error in comparisons and rounding. */
export const EPSILON = 1e-9;

const AMBIGUOUS_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_PATTERN = /^-?[1-9]\d{0,2}([\s.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;
const DECIMAL_PATTERN = /^-?(?:\d+(?:[.,]\d*)?|[.,]\d+)$/;

/**
 * Parses a typed number with either decimal mark.
 * Returns `{ value }`, or `{ errorCode }` with 'empty', 'ambiguous' ("1,000") or 'invalid'.
 */
export function parseDecimal(text) {
  const trimmedText = text.normalize('NFKC').trim().replace(/%$/, '').trim();
  if (trimmedText === '') return { errorCode: 'empty' };
  if (AMBIGUOUS_PATTERN.test(trimmedText)) return { errorCode: 'ambiguous' };

  const groupSeparator = GROUPED_PATTERN.exec(trimmedText)?.[1];
  const ungroupedText = groupSeparator ? trimmedText.replaceAll(groupSeparator, '') : trimmedText;
  if (!DECIMAL_PATTERN.test(ungroupedText)) return { errorCode: 'invalid' };
  return { value: Number(ungroupedText.replace(',', '.')) };
}

export function roundHalfUp(value, decimalCount = 1) {
  const factor = 10 ** decimalCount;
  return Math.round((value + EPSILON) * factor) / factor;
}

export function clampNumber(value, min, max) {
  return Math.min(max, Math.max(min, value));
}
