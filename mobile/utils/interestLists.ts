import type { Interest, InterestList } from '@founder-video/contract';

export const LIST_ROUTES = {
  following: 'listFollowing',
  rated: 'listRated',
  funding: 'listFunding',
  noted: 'listNoted',
  all: 'listAllInterests',
} as const satisfies Record<InterestList, string>;

export const INTEREST_LISTS = Object.keys(LIST_ROUTES) as InterestList[];

export function belongsIn(list: InterestList, row: Interest): boolean {
  const marks = {
    following: row.following,
    rated: row.stars !== null,
    funding: row.level !== null,
    noted: row.note !== '',
  };
  return list === 'all' ? Object.values(marks).includes(true) : marks[list];
}

export function dateIn(list: InterestList, row: Interest): string | null {
  const dates = {
    following: row.followedAt,
    rated: row.ratedAt,
    funding: row.signalledAt,
    noted: row.notedAt,
  };
  if (list !== 'all') return dates[list];
  return Object.values(dates).reduce((latest, date) =>
    (date ?? '') > (latest ?? '') ? date : latest,
  );
}
