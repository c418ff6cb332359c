import type { Response } from 'express';
import { gzipSync } from 'node:zlib';

/** Anything shorter travels in one packet as it is. */
const SHORTEST_ZIPPED = 1024;

/** Zips in one call: for answers of this size, a zlib stream costs ten times the zipping. */
export function sendJson(res: Response, answer: unknown): void {
  const json = JSON.stringify(answer);
  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  if (json.length < SHORTEST_ZIPPED || !res.req.acceptsEncodings('gzip')) res.end(json);
  else res.setHeader('Content-Encoding', 'gzip').end(gzipSync(json, { level: 1 }));
}
