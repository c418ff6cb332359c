import { emailSchema } from '@founder-video/contract';
import { demoConfig, isDemo, productionConfig } from '../config/config';
import { SetupError, type Env } from '../config/env';
import { invite } from '../services/invitation.service';
import { openProcess } from './lifecycle';

export async function inviteStaff(env: Env, address: string): Promise<void> {
  const { data: email } = emailSchema.safeParse(address);
  if (!email) throw new SetupError(`"${address}" is not an email address.`);
  const { ctx, close } = await openProcess(isDemo(env) ? demoConfig(env) : productionConfig(env));
  const link = await invite(ctx, email, null).finally(close);
  console.log(`Invited ${email}. A worker mails them this link:\n${link}`);
}
