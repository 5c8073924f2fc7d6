export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const WEEK_MS = 7 * DAY_MS;

export const laterBy = (instant: Date, ms: number) => new Date(instant.getTime() + ms);
export const earlierBy = (instant: Date, ms: number) => laterBy(instant, -ms);
