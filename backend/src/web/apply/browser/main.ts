import './no-eval';
import { applicationSchema } from '@founder-video/contract';
import type { z } from 'zod';
import { call, type CallError } from './call';
import { draft, forgetAttempt, forgetDraft, noteAttempt } from './draft';
import { byId, setUpFields, showErrors } from './fields';
import { clearVideo, setUpVideo, video } from './video';

const typedSchema = applicationSchema.omit({ clientId: true });
type Application = z.output<typeof typedSchema>;

const form = document.forms[0]!;
const sendButton = byId<HTMLButtonElement>('send');
const formError = byId('form-error');
let hasTried = false;

/** Errors appear at the first try, and from then on follow what is typed. */
function check(): { application?: Application; firstFault?: HTMLElement } {
  const { data: application, error } = typedSchema.safeParse({
    ...draft.texts,
    ...draft.lists,
    pitchUploadId: video.readyId,
  });
  const messages: Record<string, string> = {};
  const videoMessage = video.refusal ?? (hasTried ? video.problem : undefined);
  if (videoMessage) messages.pitchUploadId = videoMessage;
  if (hasTried)
    for (const { path, message } of error?.issues ?? []) messages[path.join('.')] ??= message;
  if (application) formError.textContent = '';
  return { application, firstFault: showErrors(messages) };
}

function turnTo(control: HTMLElement | undefined): void {
  control?.focus({ preventScroll: true });
  control?.scrollIntoView({ block: 'center' });
}

async function send(application: Application): Promise<void> {
  let label = sendButton.textContent;
  sendButton.textContent = 'Sending…';
  sendButton.disabled = true;
  formError.textContent = '';
  try {
    await call('apply', { body: { ...application, clientId: noteAttempt() } });
    forgetDraft();
    form.hidden = true;
    byId('confirmation-email').textContent = application.contactEmail;
    byId('confirmation').hidden = false;
    turnTo(byId('confirmation'));
  } catch (error) {
    const { status, message, fields } = error as CallError;
    if (status === 404) clearVideo(message);
    if (fields.clientId) {
      forgetAttempt();
      clearVideo();
      label = 'Send as a new application';
    }
    turnTo(status === 404 ? check().firstFault : showErrors(fields));
    formError.textContent = `${message} What you typed is still here.`;
  } finally {
    sendButton.textContent = label;
    sendButton.disabled = false;
  }
}

form.onsubmit = (event) => {
  event.preventDefault();
  hasTried = true;
  const { application, firstFault } = check();
  if (application) return void send(application);
  formError.textContent = 'Check the marked fields, then send it again.';
  turnTo(firstFault);
};

setUpFields(form, check);
setUpVideo(check);
sendButton.disabled = false;
