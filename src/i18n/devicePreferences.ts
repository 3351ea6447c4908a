export interface DevicePreferences {
  /** BCP 47 tags, most preferred first. */
  languageTags: readonly string[];
  /** ISO 3166-1 alpha-2 code. */
  region: string;
  uses24HourClock: boolean;
}
