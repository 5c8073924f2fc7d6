import type { Language } from '@salterio/core/contracts/common';

// A setlist's date is a day with no time zone, so all of this works at midnight UTC.

export const dayOf = (year: number, monthIndex: number, day: number) =>
  new Date(Date.UTC(year, monthIndex, day)).toISOString().slice(0, 10);

function daysAhead(days: number): string {
  const now = new Date();
  return dayOf(now.getFullYear(), now.getMonth(), now.getDate() + days);
}

export const today = () => daysAhead(0);

/** Today, on a Sunday. */
export const comingSunday = () => daysAhead((7 - new Date().getDay()) % 7);

export function formatDay(day: string, language: Language, parts: Intl.DateTimeFormatOptions) {
  const text = new Date(day).toLocaleDateString(language, { ...parts, timeZone: 'UTC' });
  return text[0].toUpperCase() + text.slice(1);
}

/** "Domingo, 10 de enero", with the year when it is not this one. */
export const longDay = (day: string, language: Language) =>
  formatDay(day, language, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    year: day.slice(0, 4) === today().slice(0, 4) ? undefined : 'numeric',
  });
