import { submitApplication } from '../services/application.service';
import type { PublicHandler } from './handler';

export const apply: PublicHandler<'apply'> = ({ ctx, body }) => submitApplication(ctx, body);
