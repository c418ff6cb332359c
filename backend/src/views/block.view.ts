import type { Block } from '@founder-video/contract';

export type ShownBlock = Omit<Block, 'createdAt'> & { createdAt: Date };

export const blockView = (block: ShownBlock): Block => ({
  id: block.id,
  origin: block.origin,
  createdAt: block.createdAt.toISOString(),
});
