import type { FundLevel, Interest, Stance, StartupCard } from '@founder-video/contract';

/** One thing that a person does about a startup. Undo sets `at`, to restore an earlier date. */
export type StanceChange = { at?: string } & (
  | { kind: 'follow'; updatesSeenAt?: string }
  | { kind: 'unfollow' }
  | { kind: 'rate'; stars: number }
  | { kind: 'clearRating' }
  | { kind: 'signal'; level: FundLevel }
  | { kind: 'withdraw' }
  | { kind: 'forgetInterest' }
);

/** A Discover card, a profile or a row of My interests. */
export type StanceSubject = StartupCard | Interest;

export function interestOf(subject: StanceSubject): Interest {
  if ('startup' in subject) return subject;
  const { id, name, tagline, posterUrl, placeholder, mine } = subject;
  return {
    id,
    startup: { id, name, tagline, available: true, poster: { posterUrl, placeholder } },
    ...mine,
    followedAt: null,
    ratedAt: null,
    signalledAt: null,
    notedAt: null,
    updatesSeenAt: null,
    newUpdates: 0,
  };
}

export function stanceOf({ following, stars, level, state, note }: Interest): Stance {
  return { following, stars, level, state, note };
}

/** What the server will hold after the change. It is safe to repeat. */
export function applyChange(row: Interest, change: StanceChange, now: string): Interest {
  const at = change.at ?? now;
  switch (change.kind) {
    case 'follow': {
      const updatesSeenAt = change.updatesSeenAt ?? now;
      return row.following ? row : { ...row, following: true, followedAt: at, updatesSeenAt };
    }
    case 'unfollow':
      return { ...row, following: false, followedAt: null, updatesSeenAt: null };
    case 'rate':
      return row.stars === change.stars ? row : { ...row, stars: change.stars, ratedAt: at };
    case 'clearRating':
      return { ...row, stars: null, ratedAt: null };
    case 'signal':
      return row.state === 'active' && row.level === change.level
        ? row
        : { ...row, level: change.level, state: 'active', signalledAt: at };
    case 'withdraw':
      return row.state === 'active' ? { ...row, state: 'withdrawn', signalledAt: at } : row;
    case 'forgetInterest':
      return { ...row, level: null, state: null, signalledAt: null };
  }
}

export function withNote(row: Interest, text: string, at: string): Interest {
  const note = text.trim();
  return row.note === note ? row : { ...row, note, notedAt: note === '' ? null : at };
}

/** The changes that bring back `before`, dates included, once `change` has been made to it. */
export function undoOf(before: Interest, change: StanceChange): StanceChange[] {
  switch (change.kind) {
    case 'follow':
    case 'unfollow': {
      if (!before.following) return [{ kind: 'unfollow' }];
      const updatesSeenAt = before.updatesSeenAt ?? undefined;
      return [{ kind: 'follow', at: before.followedAt ?? undefined, updatesSeenAt }];
    }
    case 'rate':
    case 'clearRating':
      return before.stars === null
        ? [{ kind: 'clearRating' }]
        : [{ kind: 'rate', stars: before.stars, at: before.ratedAt ?? undefined }];
    case 'signal':
    case 'withdraw':
    case 'forgetInterest': {
      if (before.level === null) return [{ kind: 'forgetInterest' }];
      const at = before.signalledAt ?? undefined;
      const signal = { kind: 'signal', level: before.level, at } as const;
      return before.state === 'active' ? [signal] : [signal, { kind: 'withdraw', at }];
    }
  }
}
