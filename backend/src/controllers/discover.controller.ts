import * as discover from '../services/discover.service';
import { searchCards } from '../services/search.service';
import { mapPage } from '../utils/paging';
import { startupCardView } from '../views/startup-card.view';
import type { Handler } from './handler';

export const list: Handler<'discover'> = async ({ ctx, viewer, query: { q, ...query } }) => {
  const page = q
    ? searchCards(ctx, viewer.id, { q, ...query })
    : discover.listCards(ctx, viewer.id, query);
  return mapPage(await page, startupCardView);
};

export const countries: Handler<'discoverCountries'> = async ({ ctx }) => ({
  countries: await discover.listCountries(ctx),
});

export const markSeen: Handler<'markSeen'> = ({ ctx, viewer, params }) =>
  discover.markSeen(ctx, viewer.id, params.id);
