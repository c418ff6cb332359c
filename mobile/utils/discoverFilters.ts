import {
  countryName,
  SECTOR_LABELS,
  STAGE_LABELS,
  type DiscoverFilters,
} from '@founder-video/contract';

export const NOT_SEEN_YET = 'Not seen yet';

/** The filters in use, in words. */
export function filterLabels({ unseen, sector, stage, country }: DiscoverFilters): string[] {
  return [
    unseen === 'true' && NOT_SEEN_YET,
    sector && SECTOR_LABELS[sector],
    stage && STAGE_LABELS[stage],
    country && countryName(country),
  ].filter((label) => typeof label === 'string');
}
