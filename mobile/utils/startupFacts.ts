import {
  countryName,
  SECTOR_LABELS,
  STAGE_LABELS,
  type StartupCard,
} from '@founder-video/contract';

/** "Climate · Pre-seed · Portugal" */
export function startupFacts({
  sector,
  stage,
  country,
}: Pick<StartupCard, 'sector' | 'stage' | 'country'>): string {
  return [SECTOR_LABELS[sector], STAGE_LABELS[stage], countryName(country)].join(' · ');
}
