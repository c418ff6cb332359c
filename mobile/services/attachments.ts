import { LONGEST_VIDEO_SEC, MEDIA_REFUSALS, uploadSizeSchema } from '@founder-video/contract';
import { randomUUID } from 'expo-crypto';
import {
  attachmentsOf,
  attachmentsOfEveryAccount,
  changeAttachments,
  type Attachment,
} from '@/store/attachments';
import { readDraft, saveDraft } from '@/store/drafts';
import { onSessionEnd } from '@/store/session';
import { api } from './api';
import { discardKeptFile, keepFile, listKeptFiles, sizeOfFile } from './keptFiles';
import {
  pickMedia,
  recoverInterruptedPick,
  type PickedMedia,
  type PickRequest,
} from './mediaPicker';
import { resizePhoto } from './resizePhoto';
import { startUpload, stopUpload } from './uploader';

/** Which draft the open picker is for, in case the app does not outlive it. */
const OPEN_PICKER_DRAFT = 'open-picker';

/** Files that are being copied, and so belong to no draft yet. */
const arriving = new Set<string>();

/** Attaches and starts uploading what the person picks. It gives the reasons for any left out. */
export async function pickAttachments(
  accountId: string,
  draftKey: string,
  request: PickRequest,
): Promise<string[] | 'denied'> {
  saveDraft(accountId, OPEN_PICKER_DRAFT, draftKey);
  const picked = await pickMedia(request).finally(() =>
    saveDraft(accountId, OPEN_PICKER_DRAFT, undefined),
  );
  if (picked === 'denied') return picked;

  const refusals: string[] = [];
  let room = request.limit;
  for (const media of picked) {
    // A browser's picker, and some of Android's, ignore the limit.
    const refusal = room > 0 ? await attach(accountId, draftKey, media) : MEDIA_REFUSALS.tooMany;
    if (refusal) refusals.push(refusal);
    else room -= 1;
  }
  return refusals;
}

async function attach(
  accountId: string,
  draftKey: string,
  { type, uri: pickedUri, mimeType, durationSec = 0 }: PickedMedia,
): Promise<string | undefined> {
  if (durationSec > LONGEST_VIDEO_SEC) return MEDIA_REFUSALS.tooLong;
  const key = randomUUID();
  arriving.add(key);
  try {
    // What this device cannot open, such as HEIC in a browser, the server may still read.
    const uri =
      type === 'photo' ? await resizePhoto(pickedUri, mimeType).catch(() => pickedUri) : pickedUri;
    const { data: size, error } = uploadSizeSchema.safeParse(await sizeOfFile(uri));
    if (error) return error.issues[0]?.message;
    await keepFile(key, uri);
    const attachment = { key, draftKey, type, size };
    changeAttachments(accountId, (all) => [...all, attachment]);
    startUpload(accountId, attachment);
  } catch {
    return "This file couldn't be added. Check that there is free storage, and try again.";
  } finally {
    arriving.delete(key);
  }
}

/** Lets go of an attachment on this device; what the server has stays there. */
export function releaseAttachment(accountId: string, { key }: Attachment): void {
  stopUpload(key);
  changeAttachments(accountId, (all) => all.filter((other) => other.key !== key));
  void discardKeptFile(key);
}

function discardUpload({ uploadId }: Attachment): void {
  // If this is lost, the server's sweep does the same later.
  if (uploadId) api('discardUpload', { params: { id: uploadId } }).catch(() => {});
}

export function removeAttachment(accountId: string, attachment: Attachment): void {
  releaseAttachment(accountId, attachment);
  discardUpload(attachment);
}

export function uploadAgain(accountId: string, attachment: Attachment): void {
  stopUpload(attachment.key);
  discardUpload(attachment);
  startUpload(accountId, { ...attachment, uploadId: undefined });
}

/** Carries on with unfinished uploads, and checks that the server still has the finished ones. */
export function resumeUploads(accountId: string): void {
  for (const attachment of attachmentsOf(accountId)) startUpload(accountId, attachment);
}

/** Picks up, at the app's start, whatever its last run left undone. */
export async function restoreAttachments(accountId: string): Promise<void> {
  resumeUploads(accountId);
  await discardUnusedFiles();
  const draftKey = readDraft<string>(accountId, OPEN_PICKER_DRAFT);
  if (!draftKey) return;
  saveDraft(accountId, OPEN_PICKER_DRAFT, undefined);
  for (const media of await recoverInterruptedPick()) await attach(accountId, draftKey, media);
}

async function discardUnusedFiles(): Promise<void> {
  for (const name of await listKeptFiles()) {
    const isUsed =
      arriving.has(name) || attachmentsOfEveryAccount().some(({ key }) => key === name);
    if (!isUsed) await discardKeptFile(name);
  }
}

// A deliberate sign-out discards the drafts, and their files must not stay behind.
onSessionEnd(() => void discardUnusedFiles());
