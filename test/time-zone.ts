// time-zone-environment.js defines this global, so only a *.zone.test.ts file can use this module.
declare const timeZoneEnvironment: {
  projectTimeZone: string;
  setTimeZone: (timeZone: string) => void;
};

export const PROJECT_TIME_ZONE = timeZoneEnvironment.projectTimeZone;

/** Runs the synchronous `operation` as on a phone that is set to `timeZone`. */
export function runInTimeZone<Result>(timeZone: string, operation: () => Result): Result {
  timeZoneEnvironment.setTimeZone(timeZone);
  try {
    return operation();
  } finally {
    timeZoneEnvironment.setTimeZone(PROJECT_TIME_ZONE);
  }
}
