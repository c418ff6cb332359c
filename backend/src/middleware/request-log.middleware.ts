import type { RequestHandler } from 'express';
import type { Logger } from '../utils/log';

/** Logs the route's pattern, never its ids, query or caller. */
export const logRequests =
  (log: Logger): RequestHandler =>
  (req, res, next) => {
    const started = performance.now();
    res.on('finish', () => {
      const ms = Math.round(performance.now() - started);
      log.info({ method: req.method, route: req.route?.path, status: res.statusCode, ms });
    });
    next();
  };
