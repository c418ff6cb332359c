import { checkDatabase } from '../services/system.service';
import type { PublicHandler } from './handler';

export const health: PublicHandler<'health'> = async () => ({ status: 'ok' });

export const ready: PublicHandler<'ready'> = async ({ ctx }) => {
  await checkDatabase(ctx);
  return { status: 'ok' };
};

export const about: PublicHandler<'about'> = async ({ ctx: { config } }) => ({
  operatorContact: config.operatorContact,
  storageCountry: config.storageCountry,
  demo: config.demo,
});
