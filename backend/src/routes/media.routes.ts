import { Router } from 'express';
import type { Context } from '../context';
import { serveFile } from '../controllers/media.controller';

/** Outside the API, and without a sign-in: a player sends no header, so the address is the proof. */
export const mediaRouter = (ctx: Context): Router => Router().get('/:id/:file', serveFile(ctx));
