import type { DiscoverFilters, Page } from '@founder-video/contract';
import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import { media, startups } from '../db/schema';
import { readCursor, toPage } from '../utils/paging';
import { oneTypoAway, wordsOf } from '../utils/spelling';
import type { CardRow } from '../views/startup-card.view';
import {
  CARDS_PER_PAGE,
  FIRST_PLACE,
  isAfter,
  PAGE_LIMIT,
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

const { placeholder } = sql;

const inName = sql`${startups.searchName} like ${placeholder('name')}`;
const inHeading = sql`${startups.searchHeading} @@ ${placeholder('words')}::tsquery`;
const inText = sql`${startups.searchText} @@ ${placeholder('words')}::tsquery`;

/** Closest first. Within a tier the order is Discover's, so that search favours nobody. */
const TIERS = [inName, and(inHeading, not(inName)), and(inText, not(inHeading), not(inName))];

const cursorSchema = z.tuple([z.boolean(), z.int().min(0).max(TIERS.length), placeSchema]);

/** The tiers in turn, each searched only while the page has room. */
function matchesWhere(passes: SQL | undefined): SQL {
  const resumed = sql`${placeholder('tier')}::int`;
  const isLater = isAfter(placeholder('order'), placeholder('id'));
  return TIERS.reduce<SQL>(
    (closer, matches, index) => {
      const tier = sql.raw(String(index));
      return sql`with closer as (${closer}) select * from closer union all
      (select ${tier}, ${startups.id} from ${startups}
      where (select count(*) from closer) < ${PAGE_LIMIT} and ${and(startupIsLive, matches, passes)}
        and (${tier} > ${resumed} or (${tier} = ${resumed} and ${isLater}))
      order by ${startups.discoverOrder}, ${startups.id} limit ${PAGE_LIMIT})`;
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
      .limit(PAGE_LIMIT),
  ),
);

// The database folds the query, so that it is folded exactly as the stored text was.
const selectFolded = prepared((db) =>
  db.select({ text: sql<string>`text` }).from(sql`fold_text(${placeholder('text')}) as text`),
);

// A count, because PostgreSQL would answer `exists` by scanning the table for each absent word.
const selectKnownTerms = prepared((db) =>
  db
    .select({ term: sql<string>`term` })
    .from(sql`unnest(${placeholder('terms')}::text[]) as term`)
    .where(
      sql`(select count(*) from ${startups} where ${startups.searchText} @@ term::tsquery) > 0`,
    ),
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
