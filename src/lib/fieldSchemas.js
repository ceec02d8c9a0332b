// Form field schemas: they convert typed text to stored values, with messages for the screen.
import { z } from 'zod';
import { parseDecimal, roundHalfUp } from '../domain/numbers';
import { ABV_RANGE, MAX_NAME_LENGTH, VOLUME_ML_RANGE } from '../domain/schemas/common';
import { convertToMl, VOLUME_UNITS } from '../domain/volume';

const VOLUME_RANGE_MESSAGES = {
  ml: 'Enter a size between 1 and 5,000 ml',
  cl: 'Enter a size between 0.1 and 500 cl',
  fl_oz: 'Enter a size between 0.1 and 169 fl oz',
  pint: 'Enter a size between 0.01 and 8.8 pints',
};

/** Reports `message` beside the field from inside a zod transform. */
function rejectField(refinement, message) {
  refinement.addIssue({ code: 'custom', message });
  return z.NEVER;
}

function describeAmbiguousNumber(text) {
  const [integerPart, fractionPart] = text.normalize('NFKC').match(/\d+/g);
  const decimalValue = Number(`${integerPart}.${fractionPart}`);
  return `“${text.trim()}” could mean ${integerPart}${fractionPart} or ${decimalValue}. Leave out the separator, or use fewer decimals`;
}

function parseFieldNumber(text, rules, refinement) {
  const { min, max, rangeMessage, isInteger = false, convertValue = (value) => value } = rules;
  const parsed = parseDecimal(text);
  if (parsed.errorCode === 'ambiguous') {
    return rejectField(refinement, describeAmbiguousNumber(text));
  }
  if (parsed.errorCode === 'invalid') {
    return rejectField(refinement, `That isn’t a number. ${rangeMessage}`);
  }
  if (parsed.errorCode === 'empty') return rejectField(refinement, rangeMessage);
  if (isInteger && !Number.isInteger(parsed.value)) {
    return rejectField(refinement, 'Enter a whole number');
  }

  const value = convertValue(parsed.value);
  return value >= min && value <= max ? value : rejectField(refinement, rangeMessage);
}

/** `rules` is `{ min, max, rangeMessage, isInteger, convertValue }`; the range applies after conversion. */
export function createNumberField(rules) {
  return z.string().transform((text, refinement) => parseFieldNumber(text, rules, refinement));
}

/** Trims the text and normalises its line ends. Without `requiredMessage` it may be empty. */
export function createTextField({ maxLength, requiredMessage }) {
  const field = z
    .string()
    .overwrite((text) => text.replace(/\r\n?/g, '\n'))
    .trim()
    .max(maxLength, `Keep it to ${maxLength} characters or fewer`);
  return requiredMessage ? field.min(1, requiredMessage) : field;
}

export function createNameField(requiredMessage) {
  return createTextField({ maxLength: MAX_NAME_LENGTH, requiredMessage });
}

export const abvField = createNumberField({
  ...ABV_RANGE,
  rangeMessage: 'Enter a strength between 0 and 96%',
});

/** Converts a `VolumeField` value to ml. `exactMl` is null once the user has typed `text`. */
export const volumeField = z
  .object({ text: z.string(), unit: z.enum(VOLUME_UNITS), exactMl: z.number().nullable() })
  .transform(({ text, unit, exactMl }, refinement) => {
    const rules = {
      ...VOLUME_ML_RANGE,
      rangeMessage: VOLUME_RANGE_MESSAGES[unit],
      convertValue: (volume) => roundHalfUp(convertToMl(volume, unit), 4),
    };
    return exactMl ?? parseFieldNumber(text, rules, refinement);
  });

/** Returns the `VolumeField` value that shows `volumeMl` in `unit` without losing precision. */
export function createVolumeValue(volumeMl, unit, formatter) {
  return { text: formatter.formatVolumeInput(volumeMl, unit), unit, exactMl: volumeMl };
}
