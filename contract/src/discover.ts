import { z } from 'zod';
import { countrySchema, idParams, optionalText } from './fields';
import { LIMITS } from './limits';
import { pageOf, pageQuery } from './paging';
import type { RouteTable } from './route';
import { sectorSchema, stageSchema, startupCardSchema } from './startup';

export const discoverFiltersSchema = z.object({
  sector: sectorSchema.optional(),
  stage: stageSchema.optional(),
  country: countrySchema.optional(),
  /** Only startups whose pitch you have not watched. */
  unseen: z.enum(['true', 'false'], { error: 'unseen must be true or false.' }).optional(),
});
export type DiscoverFilters = z.infer<typeof discoverFiltersSchema>;

export const discoverRoutes = {
  discover: {
    method: 'get',
    path: '/discover',
    summary:
      'Live startups: Featured by rank, then the newest. With `q`, the closest matches first',
    query: pageQuery.extend({
      ...discoverFiltersSchema.shape,
      q: optionalText('A search', LIMITS.search).optional(),
    }),
    response: pageOf(startupCardSchema),
  },
  discoverCountries: {
    method: 'get',
    path: '/discover/countries',
    summary: 'The countries that have a live startup',
    response: z.object({ countries: z.array(z.string()) }),
  },
  markSeen: {
    method: 'put',
    path: '/startups/:id/seen',
    summary: 'Remember, for you alone, that you watched this pitch',
    params: idParams,
  },
} satisfies RouteTable;
