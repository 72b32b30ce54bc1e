export interface LocalePreferences {
  /** A BCP 47 tag, such as en-GB. */
  languageTag: string;
  uses24HourClock: boolean;
  temperatureUnit: 'celsius' | 'fahrenheit';
}

export interface Locale {
  getPreferences(): LocalePreferences;
}
