/** Returns the local calendar date `dayCount` days from today. */
export function getDateInDays(dayCount: number): string {
  const today = new Date();
  const timeMs = Date.UTC(today.getFullYear(), today.getMonth(), today.getDate() + dayCount);
  return new Date(timeMs).toISOString().slice(0, 10);
}

const FRIDAY_INDEX = 5;

/** From 1 to 7: a weekday means its next occurrence after today. */
export const DAYS_UNTIL_FRIDAY = (FRIDAY_INDEX - new Date().getDay() + 7) % 7 || 7;
