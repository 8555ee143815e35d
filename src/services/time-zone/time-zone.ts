/** Hermes caches the time zone, so `Date` can keep the previous one until the runtime reloads. */
export interface TimeZone {
  /** Reloads the app if the device's zone has changed since launch. Unsaved state is lost. */
  reloadAppIfChanged(): Promise<void>;
}
