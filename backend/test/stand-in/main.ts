import { fstatSync } from 'node:fs';
import { startStandIn } from './stand-in';

const standIn = await startStandIn({ demoData: true, env: process.env });
console.log(standIn.url);

const stop = (): Promise<void> => standIn.stop().finally(() => process.exit(0));
process.once('SIGINT', stop).once('SIGTERM', stop);

// A test runner holds this pipe open, so the stand-in never outlives it.
const input = fstatSync(0);
if (input.isFIFO() || input.isSocket()) process.stdin.once('end', stop).resume();
