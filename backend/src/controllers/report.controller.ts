import { fileReport } from '../services/report.service';
import type { Handler } from './handler';

export const file: Handler<'fileReport'> = ({ ctx, viewer, body }) => fileReport(ctx, viewer, body);
