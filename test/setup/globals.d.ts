/** Sets the process's time zone until the end of the current test. Defined by TimeZoneEnvironment.js. */
declare function setTimeZone(timeZone: string): void;
