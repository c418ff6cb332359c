import * as accounts from '../services/account.service';
import { closeAccount } from '../services/closure.service';
import { collectOwnData } from '../services/export.service';
import { meView } from '../views/account.view';
import type { Handler } from './handler';

export const get: Handler<'getMe'> = async ({ ctx, viewer }) =>
  meView(await accounts.getAccount(ctx, viewer.id));

export const update: Handler<'updateMe'> = async ({ ctx, viewer, body }) =>
  meView(await accounts.rename(ctx, viewer, body.displayName));

export const setPassword: Handler<'setPassword'> = ({ ctx, viewer, body }) =>
  accounts.setPassword(ctx, viewer, body.password);

export const exportData: Handler<'exportData'> = ({ ctx, viewer }) =>
  collectOwnData(ctx, viewer.id);

export const close: Handler<'closeAccount'> = ({ ctx, viewer }) => closeAccount(ctx, viewer.id);
