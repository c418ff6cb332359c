import * as blocks from '../services/block.service';
import { mapPage } from '../utils/paging';
import { blockView } from '../views/block.view';
import type { Handler } from './handler';

export const create: Handler<'createBlock'> = async ({ ctx, viewer, body }) =>
  blockView(await blocks.block(ctx, viewer, body));

export const list: Handler<'listBlocks'> = async ({ ctx, viewer, query }) =>
  mapPage(await blocks.listBlocks(ctx, viewer, query.cursor), blockView);

export const remove: Handler<'removeBlock'> = ({ ctx, viewer, params }) =>
  blocks.unblock(ctx, viewer, params.id);
