import type { z } from 'zod';
import { emailSchema, idSchema, requiredText } from './fields';
import { LIMITS } from './limits';
import type { RouteTable } from './route';
import { profileContentSchema } from './startup';

export const applicationSchema = profileContentSchema
  .partial({ milestones: true, team: true, faqs: true })
  .omit({ captions: true })
  .extend({
    clientId: idSchema,
    contactName: requiredText('Your name', LIMITS.displayName),
    contactEmail: emailSchema,
    pitchUploadId: idSchema,
  });
export type Application = z.infer<typeof applicationSchema>;

export const applicationRoutes = {
  apply: {
    method: 'post',
    path: '/applications',
    summary: 'Apply as a startup; the same clientId corrects it until its review begins',
    body: applicationSchema,
  },
} satisfies RouteTable;
