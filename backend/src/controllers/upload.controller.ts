import * as uploads from '../services/upload.service';
import { APPLICANT } from '../services/upload-claim.service';
import { uploadView } from '../views/media.view';
import type { Handler, PublicHandler } from './handler';

export const create: Handler<'createUpload'> = async ({ ctx, viewer, body }) =>
  uploadView(ctx, await uploads.createUpload(ctx, viewer.id, body));

export const sendPart: Handler<'sendUploadPart'> = ({ ctx, viewer, params, file }) =>
  uploads.storePart(ctx, viewer.id, params, file);

export const complete: Handler<'completeUpload'> = async ({ ctx, viewer, params }) =>
  uploadView(ctx, await uploads.completeUpload(ctx, viewer.id, params.id));

export const get: Handler<'getUpload'> = async ({ ctx, viewer, params }) =>
  uploadView(ctx, await uploads.getUpload(ctx, viewer.id, params.id));

export const discard: Handler<'discardUpload'> = ({ ctx, viewer, params }) =>
  uploads.discardUpload(ctx, viewer.id, params.id);

export const createForApplicant: PublicHandler<'createApplicationUpload'> = async ({ ctx, body }) =>
  uploadView(ctx, await uploads.createUpload(ctx, APPLICANT, { ...body, type: 'video' }));

export const sendPartForApplicant: PublicHandler<'sendApplicationUploadPart'> = ({
  ctx,
  params,
  file,
}) => uploads.storePart(ctx, APPLICANT, params, file);

export const completeForApplicant: PublicHandler<'completeApplicationUpload'> = async ({
  ctx,
  params,
}) => uploadView(ctx, await uploads.completeUpload(ctx, APPLICANT, params.id));

export const getForApplicant: PublicHandler<'getApplicationUpload'> = async ({ ctx, params }) =>
  uploadView(ctx, await uploads.getUpload(ctx, APPLICANT, params.id));
