import cors from 'cors';
import express, { type Express } from 'express';
import type { Context } from './context';
import { answerErrors, unknownRoute } from './middleware/error.middleware';
import { logRequests } from './middleware/request-log.middleware';
import { securityHeaders } from './middleware/security.middleware';
import { apiRouter } from './routes/api';
import { mediaRouter } from './routes/media.routes';
import { applyRouter } from './web/apply/router';
import { webAppRouter } from './web/web-app';

export function createApp(ctx: Context): Express {
  const { config, log } = ctx;
  const app = express().set('trust proxy', config.trustProxy).set('etag', false);
  if (log.isLevelEnabled('info')) app.use(logRequests(log));
  if (config.corsOrigin) app.use(cors({ origin: config.corsOrigin }));
  return app
    .use(securityHeaders(config))
    .use('/media', mediaRouter(ctx), unknownRoute)
    .use('/api', apiRouter(ctx), unknownRoute)
    .use('/apply', applyRouter(), unknownRoute)
    .use(webAppRouter(config.webAppDir), unknownRoute)
    .use(answerErrors(log));
}
