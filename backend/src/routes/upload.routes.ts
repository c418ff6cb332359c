import * as uploads from '../controllers/upload.controller';
import { anyone, type Members } from '../middleware/access.middleware';
import { readPart } from '../middleware/upload-part.middleware';
import { endpoint, type Endpoint } from './endpoint';

const uploaders: Members = { roles: ['founder', 'staff'] };
const part = { limit: 'uploadPart', readBody: readPart } as const;

export const uploadEndpoints: Endpoint[] = [
  endpoint('createUpload', uploaders, uploads.create, { limit: 'upload' }),
  endpoint('sendUploadPart', uploaders, uploads.sendPart, part),
  endpoint('completeUpload', uploaders, uploads.complete),
  endpoint('getUpload', uploaders, uploads.get),
  endpoint('discardUpload', uploaders, uploads.discard),

  endpoint('createApplicationUpload', anyone, uploads.createForApplicant, {
    limit: 'applicationUpload',
  }),
  endpoint('sendApplicationUploadPart', anyone, uploads.sendPartForApplicant, part),
  endpoint('completeApplicationUpload', anyone, uploads.completeForApplicant),
  endpoint('getApplicationUpload', anyone, uploads.getForApplicant),
];
