import type { ParseResult } from './parseResult.ts';
import { parseText, TEXT_LIMITS, type TextErrorCode } from './text.ts';

/** The stored value of an undisclosed region. The app translates it for display. */
export const UNKNOWN_REGION = 'Unknown';

/** Ordered from narrowest to broadest. */
export const REGION_GRANULARITIES = ['city', 'province', 'country', 'unknown'] as const;
export type RegionGranularity = (typeof REGION_GRANULARITIES)[number];

export type CoarseAddress = Readonly<{
  city: string | null;
  province: string | null;
  country: string | null;
}>;
export type RegionChoice = Readonly<{ granularity: RegionGranularity; region: string }>;
export type RegionErrorCode = TextErrorCode | 'region_has_coordinates';

const PART_SEPARATOR = ', ';
// Matches two separate numbers (37.56, N37 E127) or a degree sign. "District 1" has neither.
const COORDINATES = /\d\D+\d|\d\s*°/;

export function parseRegion(input: string): ParseResult<RegionErrorCode> {
  const result = parseText(input, TEXT_LIMITS.region);
  if (result.isValid && COORDINATES.test(result.value.normalize('NFKC'))) {
    return { isValid: false, errorCode: 'region_has_coordinates' };
  }
  return result;
}

function joinRegionParts(area: string | null, country: string | null): string {
  if (!area) {
    return '';
  }
  return country && country !== area ? area + PART_SEPARATOR + country : area;
}

/** Lists the distinct valid regions for `address`, narrowest first. The last is always Unknown. */
export function listRegionChoices(address: CoarseAddress | null): RegionChoice[] {
  const { city = null, province = null, country = null } = address ?? {};
  const candidates: Record<RegionGranularity, string> = {
    city: joinRegionParts(city, country),
    province: joinRegionParts(province, country),
    country: country ?? '',
    unknown: UNKNOWN_REGION,
  };
  const choices: RegionChoice[] = [];
  for (const granularity of REGION_GRANULARITIES) {
    const result = parseRegion(candidates[granularity]);
    if (result.isValid && !choices.some((choice) => choice.region === result.value)) {
      choices.push({ granularity, region: result.value });
    }
  }
  return choices;
}

/** Returns the narrowest region of `address` that is at least as broad as `granularity`. */
export function getRegion(address: CoarseAddress | null, granularity: RegionGranularity): string {
  const allowed = REGION_GRANULARITIES.slice(REGION_GRANULARITIES.indexOf(granularity));
  const choice = listRegionChoices(address).find((item) => allowed.includes(item.granularity));
  return choice?.region ?? UNKNOWN_REGION;
}

/** Lists a stored `region`, its country and Unknown, without duplicates. */
export function listBroaderRegions(region: string): string[] {
  const country = region.split(PART_SEPARATOR).at(-1) ?? region;
  return [...new Set([region, country, UNKNOWN_REGION])];
}
