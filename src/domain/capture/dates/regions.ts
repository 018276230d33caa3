const MONTH_FIRST_REGIONS = new Set(['US', 'CA', 'PH', 'PR', 'GU', 'VI', 'AS', 'MP', 'PA']);
const YEAR_FIRST_REGIONS = new Set(['JP', 'CN', 'KR', 'TW', 'HU', 'LT', 'MN']);
const SUNDAY_TO_THURSDAY_REGIONS = new Set('IL BH DZ EG IQ JO KW LY OM QA SA SD SY YE'.split(' '));

export function isYearFirstRegion(regionCode: string): boolean {
  return YEAR_FIRST_REGIONS.has(regionCode);
}

export function isMonthBeforeDayRegion(regionCode: string): boolean {
  return MONTH_FIRST_REGIONS.has(regionCode) || isYearFirstRegion(regionCode);
}

/** Returns the weekday index on which the five working days start. */
export function getFirstWorkingWeekday(regionCode: string): number {
  return SUNDAY_TO_THURSDAY_REGIONS.has(regionCode) ? 0 : 1;
}
