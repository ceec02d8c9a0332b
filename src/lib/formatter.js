import { convertGramsToUnits } from '../domain/alcohol';
import { getWallClockTime } from '../domain/dates';
import { roundHalfUp } from '../domain/numbers';
import { convertFromMl } from '../domain/volume';
import { UNIT_LABELS, VOLUME_UNIT_LABELS } from './labels';

const VOLUME_DECIMAL_COUNTS = { ml: 0, cl: 1, fl_oz: 1, pint: 2 };
const HALF_PINT_ML = 284;

/**
 * Returns the formatting functions for the phone's `locale` and the user's `settings`.
 * Avoids `Intl`, which is too slow on Hermes for list rows.
 */
export function createFormatter({ locale, settings }) {
  const unitLabels = UNIT_LABELS[settings.unitStandard];

  function localizeDigits(numberText) {
    const [integerPart, fractionPart] = numberText.split('.');
    const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, locale.groupSeparator);
    return fractionPart ? groupedPart + locale.decimalSeparator + fractionPart : groupedPart;
  }

  /** "2.0": exactly `decimalCount` decimals. */
  const formatFixed = (value, decimalCount = 1) =>
    localizeDigits(roundHalfUp(value, decimalCount).toFixed(decimalCount));

  /** "2" or "1,250.5": at most `decimalCount` decimals. */
  const formatNumber = (value, decimalCount = 1) =>
    localizeDigits(String(roundHalfUp(value, decimalCount)));

  /** "1250.5": ungrouped, so that `parseDecimal` reads it back. */
  const formatInput = (value, decimalCount = 2) =>
    String(roundHalfUp(value, decimalCount)).replace('.', locale.decimalSeparator);

  const convertToUnits = (grams) => convertGramsToUnits(grams, settings.unitStandard);

  /** "2.0": a consumed amount in the user's unit standard. */
  const formatUnits = (grams) => formatFixed(convertToUnits(grams));

  /** "2.0 units". */
  const formatAmount = (grams) => `${formatUnits(grams)} ${unitLabels.plural}`;

  /** "8": a pace, limit or goal in the user's unit standard. */
  const formatPlanUnits = (grams) => formatNumber(convertToUnits(grams));

  /** "8 units" or "1 unit". */
  function formatPlanAmount(grams) {
    const unitsText = formatPlanUnits(grams);
    return `${unitsText} ${unitsText === '1' ? unitLabels.singular : unitLabels.plural}`;
  }

  const formatVolumeInput = (volumeMl, volumeUnit) =>
    formatInput(convertFromMl(volumeMl, volumeUnit), VOLUME_DECIMAL_COUNTS[volumeUnit]);

  /** "500 ml" or "12 fl oz". Pints apply only to multiples of half a pint. */
  function formatVolume(volumeMl, preferredUnit = settings.volumeUnit) {
    const volumeUnit =
      preferredUnit === 'pint' && volumeMl % HALF_PINT_ML !== 0 ? 'ml' : preferredUnit;
    const volume = convertFromMl(volumeMl, volumeUnit);
    const label = volumeUnit === 'pint' && volume > 1 ? 'pints' : VOLUME_UNIT_LABELS[volumeUnit];
    return `${formatNumber(volume, VOLUME_DECIMAL_COUNTS[volumeUnit])} ${label}`;
  }

  /** "22:03" or "10:03 pm". `time` is a Date, or a timestamp shown in its own UTC offset. */
  function formatTime(time) {
    const clockTime = typeof time === 'string' ? getWallClockTime(time) : time;
    const hours = clockTime.getHours();
    const minutesText = String(clockTime.getMinutes()).padStart(2, '0');
    if (locale.uses24HourClock) return `${String(hours).padStart(2, '0')}:${minutesText}`;
    return `${hours % 12 || 12}:${minutesText} ${hours < 12 ? 'am' : 'pm'}`;
  }

  /** "22:00" or "10 pm". */
  function formatHour(hours) {
    const timeText = formatTime(new Date(2000, 0, 1, hours));
    return locale.uses24HourClock ? timeText : timeText.replace(':00', '');
  }

  return {
    unitLabels,
    formatHour,
    convertToUnits,
    formatAmount,
    formatFixed,
    formatInput,
    formatNumber,
    formatPlanAmount,
    formatPlanUnits,
    formatTime,
    formatUnits,
    formatVolume,
    formatVolumeInput,
  };
}
