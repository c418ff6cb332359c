// Decoding blocks its thread for over a second a photo, so it has a thread of its own.
import { readFile } from 'node:fs/promises';
import { parentPort, workerData } from 'node:worker_threads';
import decode from 'heic-decode';

const pixels = await decode({ buffer: await readFile(workerData as string) });
parentPort?.postMessage(pixels, [pixels.data.buffer as ArrayBuffer]);
