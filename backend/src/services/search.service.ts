import type { DiscoverFilters, Page } from '@founder-video/contract';
import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import { literal, opaque, prepared } from '../db/prepared';
import { media, startups } from '../db/schema';
import { readCursor, toPage } from '../utils/paging';
import { oneTypoAway, wordsOf } from '../utils/spelling';
import type { CardRow } from '../views/startup-card.view';
import {
  CARDS_PER_PAGE,
  FIRST_PLACE,
  isAfter,
  CARDS_LIMIT,
  perFilterSet,
  placeSchema,
} from './discover.service';
import { cardColumns } from './startup-card.service';
import { startupIsLive } from './visibility';

/** Shorter words are one typo away from too many others. */
const TYPO_LENGTHS = { least: 4, most: 20 };
const SHORTEST_NAME_PART = 3;
const MOST_WORDS_CORRECTED = 4;
const SHORTEST_CORRECTED_PREFIX = 5;
export const MANY_MATCHES = 100;

const { placeholder } = sql;

const inName = sql`${startups.searchName} like ${opaque('name', 'text')}`;
const inHeading = sql`${startups.searchHeading} @@ ${opaque('words', 'tsquery')}`;
const inText = sql`${startups.searchText} @@ ${opaque('words', 'tsquery')}`;

/** Closest first. Within a tier the order is Discover's, so that search favours nobody. */
const TIERS = [inName, and(inHeading, not(inName)), and(inText, not(inHeading), not(inName))];

const cursorSchema = z.tuple([z.boolean(), z.int().min(0).max(TIERS.length), placeSchema]);

/**
 * The tiers in turn, each searched only while the page has room. A tier with few matches has them
 * sorted. One with many is found sooner by walking the startups in order.
 */
function matchesWhere(passes: SQL | undefined): SQL {
  const resumed = opaque('tier', 'int');
  const firstOfPage = sql`order by ${startups.discoverOrder}, ${startups.id} limit ${CARDS_LIMIT}`;
  return TIERS.reduce<SQL>(
    (closer, matches, index) => {
      const tier = literal(index);
      const isOpen = sql`${tier} >= ${resumed} and (select count(*) from closer) < ${CARDS_LIMIT}`;
      const hasFew = sql`(select count(*) from sample) < ${literal(MANY_MATCHES)}`;
      const order = sql`case ${tier} when ${resumed} then ${opaque('order', 'bigint')}
        else ${literal(FIRST_PLACE[0])} end`;
      const isWanted = and(passes, isAfter(order, opaque('id', 'uuid')));
      return sql`with closer as (${closer}),
        matching as materialized (select ${startups.id}, ${startups.discoverOrder},
          ${isWanted} as is_wanted from ${startups} where ${startupIsLive} and ${matches}),
        sample as (select * from matching limit ${literal(MANY_MATCHES)})
      select * from closer
      union all (select ${tier}, id from sample as ${startups}
        where (${isOpen} and ${hasFew}) is true and is_wanted ${firstOfPage})
      union all (select ${tier}, ${startups.id} from ${startups}
        where (${isOpen} and not ${hasFew}) is true
          and ${and(startupIsLive, isWanted)} and coalesce(${matches}, false) ${firstOfPage})`;
    },
    sql`select 0 as tier, null::uuid as match_id where false`,
  );
}

const selectMatches = perFilterSet((passes) =>
  prepared((db) =>
    db
      .select({
        ...cardColumns(placeholder('viewerId')),
        tier: sql<number>`tier`,
        order: startups.discoverOrder,
      })
      .from(startups)
      .innerJoin(sql`(${matchesWhere(passes)}) as matches`, sql`match_id = ${startups.id}`)
      .innerJoin(media, eq(media.id, startups.pitchMediaId))
      .orderBy(sql`tier`, startups.discoverOrder, startups.id)
      .limit(CARDS_LIMIT),
  ),
);

// The database folds the query, so that it is folded exactly as the stored text was.
const selectFolded = prepared((db) =>
  db.select({ text: sql<string>`text` }).from(sql`fold_text(${placeholder('text')}) as text`),
);

// Materialized, because PostgreSQL would look for a first match by scanning the table.
const selectKnownTerms = prepared((db) =>
  db.select({ term: sql<string>`term` }).from(sql`unnest(${opaque('terms', 'text[]')}) as term`)
    .where(sql`(with matching as materialized (
        select from ${startups} where ${startupIsLive} and ${startups.searchText} @@ term::tsquery)
      select true from matching limit 1)`),
);

/** Words hold only letters and digits, so they are safe in a `tsquery` and in a `like` pattern. */
const asPrefix = (word: string) => `'${word}':*`;

/** Any part of a name, or only its start while too little is typed for the index to find a part. */
const asNamePattern = (words: string[]) =>
  words.some((word) => word.length >= SHORTEST_NAME_PART)
    ? `%${words.join('%')}%`
    : `${words.join('')}%`;

async function withCorrections(ctx: Context, word: string): Promise<string> {
  if (word.length < TYPO_LENGTHS.least || word.length > TYPO_LENGTHS.most) return asPrefix(word);
  const terms = oneTypoAway(word).map((spelling) =>
    spelling.length < SHORTEST_CORRECTED_PREFIX ? `'${spelling}'` : asPrefix(spelling),
  );
  const known = await selectKnownTerms(ctx, { terms });
  return `(${[asPrefix(word), ...known.map(({ term }) => term)].join(' | ')})`;
}

/** Startups that hold every word of `q`. Only if there are none may each word have a typo. */
export async function searchCards(
  ctx: Context,
  viewerId: string,
  { q, cursor, ...filters }: DiscoverFilters & { q: string; cursor?: string },
): Promise<Page<CardRow>> {
  const [wasCorrected, tier, [order, id]] = readCursor(cursor, cursorSchema) ?? [
    false,
    0,
    FIRST_PLACE,
  ];
  const [folded] = await selectFolded(ctx, { text: q.normalize('NFKC') });
  const words = wordsOf(folded!.text);
  if (words.length === 0) return { items: [], nextCursor: null };

  async function search(isCorrected: boolean): Promise<Page<CardRow>> {
    const terms = await Promise.all(
      words.map((word, n) =>
        isCorrected && n < MOST_WORDS_CORRECTED ? withCorrections(ctx, word) : asPrefix(word),
      ),
    );
    const sought = { name: asNamePattern(words), words: terms.join(' & ') };
    const rows = await selectMatches(filters)(ctx, {
      viewerId,
      tier,
      order,
      id,
      ...sought,
      ...filters,
    });
    return toPage(rows, (row) => [isCorrected, row.tier, [row.order, row.id]], CARDS_PER_PAGE);
  }

  const page = await search(wasCorrected);
  return page.items.length === 0 && !cursor ? search(true) : page;
}
