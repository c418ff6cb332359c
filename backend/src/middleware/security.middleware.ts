import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Config } from '../config/config';

/** The policy also keeps the web app from contacting any other host. */
export const securityHeaders = (config: Config): RequestHandler =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        'connect-src': ["'self'", 'blob:', 'data:'],
        'font-src': ["'self'", 'data:'],
        'img-src': ["'self'", 'blob:', 'data:'],
        'media-src': ["'self'", 'blob:'],
        'style-src': ["'self'", "'unsafe-inline'"],
        'upgrade-insecure-requests': config.publicUrl.startsWith('https:') ? [] : null,
      },
    },
    crossOriginResourcePolicy: { policy: 'same-site' },
  });
