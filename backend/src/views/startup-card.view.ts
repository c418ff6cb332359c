import type { Pitch, StartupCard } from '@founder-video/contract';
import { pitchView, type ShownMedia } from './media.view';

export type CardRow = Omit<StartupCard, keyof Pitch> & { pitch: ShownMedia };

export const startupCardView = ({ mine, ...row }: CardRow): StartupCard => ({
  id: row.id,
  name: row.name,
  tagline: row.tagline,
  sector: row.sector,
  stage: row.stage,
  country: row.country,
  featured: row.featured,
  captions: row.captions,
  ...pitchView(row.pitch),
  mine: {
    following: mine.following,
    stars: mine.stars,
    level: mine.level,
    state: mine.state,
    note: mine.note,
  },
});
