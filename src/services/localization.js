import { getCalendars, getLocales } from 'expo-localization';

const EXPO_MONDAY = 2;

export const localization = {
  getLocale() {
    const [locale] = getLocales();
    const [calendar] = getCalendars();
    return {
      regionCode: locale.regionCode,
      decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
      groupSeparator: locale.digitGroupingSeparator ?? '',
      uses24HourClock: calendar.uses24hourClock ?? true,
      // Expo numbers Sunday as 1; Date and date-fns number it as 0.
      firstWeekday: (calendar.firstWeekday ?? EXPO_MONDAY) - 1,
    };
  },
};
