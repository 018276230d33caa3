const MONTH_FIRST_REGIONS = new Set(['US', 'CA', 'PH', 'PR', 'GU', 'VI', 'AS', 'MP', 'PA']);
const YEAR_FIRST_REGIONS = new Set(['JP', 'CN', 'KR', 'TW', 'HU', 'LT', 'MN']);

export function isYearFirstRegion(regionCode: string): boolean {
  return YEAR_FIRST_REGIONS.has(regionCode);
}

export function isMonthBeforeDayRegion(regionCode: string): boolean {
  return MONTH_FIRST_REGIONS.has(regionCode) || isYearFirstRegion(regionCode);
}
