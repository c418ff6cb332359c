import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

// Expo puts a content hash in these files' names.
const HASHED_FILE = /[\\/](_expo[\\/]static|assets)[\\/]/;

/** The app's web build. Any page address gets its one HTML file, and the app routes from there. */
export function webAppRouter(folder: string): Router {
  const files = expressStaticGzip(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      setHeaders: (res, path) =>
        res.setHeader(
          'Cache-Control',
          HASHED_FILE.test(path.slice(folder.length))
            ? 'public, max-age=31536000, immutable'
            : 'no-cache',
        ),
    },
  });
  return Router()
    .use(files)
    .get(/^[^.]*$/, (req, res, next) => {
      req.url = '/index.html';
      files(req, res, next);
    });
}
