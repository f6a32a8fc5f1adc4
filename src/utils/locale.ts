import { getCalendars, getLocales } from 'expo-localization';

const MONDAY = 1;

function getLocaleTag(): string {
  return getLocales()[0].languageTag;
}

/** Returns the ISO 3166-1 alpha-2 code of the device's region setting. */
export function getDeviceCountry(): string | undefined {
  const { regionCode } = getLocales()[0];
  // A locale such as es-419 has a numeric region.
  return regionCode?.length === 2 ? regionCode : undefined;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getFirstDayOfWeek(): number {
  const { firstWeekday } = getCalendars()[0];
  return firstWeekday ? firstWeekday - 1 : MONDAY;
}

/** Caches formatters by locale and options, because constructing one is slow on Hermes. */
function cacheFormatters<Options, Formatter>(
  Constructor: new (locale: string, options: Options) => Formatter,
): (options: Options) => Formatter {
  const formatters = new Map<string, Formatter>();
  return (options) => {
    const locale = getLocaleTag();
    const key = JSON.stringify([locale, options]);
    const formatter = formatters.get(key) ?? new Constructor(locale, options);
    formatters.set(key, formatter);
    return formatter;
  };
}

export const getDateFormatter = cacheFormatters<Intl.DateTimeFormatOptions, Intl.DateTimeFormat>(
  Intl.DateTimeFormat,
);

export const getNumberFormatter = cacheFormatters<Intl.NumberFormatOptions, Intl.NumberFormat>(
  Intl.NumberFormat,
);

export function uses24HourClock(): boolean {
  return (
    getCalendars()[0].uses24hourClock ??
    !getDateFormatter({ hour: 'numeric' }).resolvedOptions().hour12
  );
}
