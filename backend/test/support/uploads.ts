import { runUpload } from '@founder-video/contract';
import sharp from 'sharp';

export function partForm(bytes) {
  const form = new FormData();
  form.append('part', new Blob([bytes]), 'part');
  return form;
}

/** The shared upload loop's calls, made as `person`; an applicant's when `type` is left out. */
export function transportFor(person, file, type?) {
  const kind = type ? 'Upload' : 'ApplicationUpload';
  async function call(name, input) {
    const { status, body } = await person.attempt(name, input).catch(() => ({ status: null }));
    if (status && status < 300) return body;
    throw Object.assign(new Error(body?.message ?? 'Unreachable.'), { status });
  }
  return {
    create: () => call(`create${kind}`, { body: { type, size: file.size } }),
    get: (id) => call(`get${kind}`, { params: { id } }),
    complete: (id) => call(`complete${kind}`, { params: { id } }),
    sendPart: async (id, { n, start, end }) =>
      call(`send${kind}Part`, {
        params: { id, n },
        form: partForm(await file.slice(start, end).bytes()),
      }),
  };
}

/** Uploads a `Blob` or `Bun.file` through the real routes and job, and gives the ready item. */
export const upload = (person, file, type?) =>
  runUpload({
    size: file.size,
    transport: transportFor(person, file, type),
    wait: () => Bun.sleep(30),
  });

export const smallPhoto = async () =>
  new Blob([
    await sharp({ create: { width: 60, height: 40, channels: 3, background: 'teal' } })
      .jpeg()
      .toBuffer(),
  ]);
