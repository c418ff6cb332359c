import { countries, LIMITS, SECTOR_LABELS, STAGE_LABELS, WORDING } from '@founder-video/contract';
import { escapeUTF8 } from 'entities';

interface FieldOptions {
  hint?: string;
  /** Shows a counter. Longer text is marked rather than cut, so a paste loses nothing. */
  limit?: number;
  attributes?: string;
}

function field(name: string, label: string, control: string, options: FieldOptions): string {
  return `<div class="field">
    <label for="${name}">${label}</label>
    ${options.hint ? `<p class="hint" id="${name}-hint">${options.hint}</p>` : ''}
    ${control}
    <div class="below">
      <p class="error" id="${name}-error"></p>
      ${options.limit ? `<p class="count" data-for="${name}" data-limit="${options.limit}"></p>` : ''}
    </div>
  </div>`;
}

const named = (name: string, { hint, attributes = '' }: FieldOptions) =>
  `id="${name}" name="${name}" aria-describedby="${hint ? `${name}-hint ` : ''}${name}-error" ${attributes}`;

const input = (name: string, label: string, options: FieldOptions = {}) =>
  field(name, label, `<input ${named(name, options)}>`, options);

function textarea(name: string, label: string, hint?: string): string {
  const options = { hint, limit: LIMITS.section };
  return field(name, label, `<textarea ${named(name, options)}></textarea>`, options);
}

function select(name: string, label: string, labels: Record<string, string>): string {
  const options = Object.entries({ '': 'Choose…', ...labels })
    .map(([value, text]) => `<option value="${value}">${escapeUTF8(text)}</option>`)
    .join('');
  return field(name, label, `<select ${named(name, {})}>${options}</select>`, {});
}

/** The script numbers each copy of the template where it says `{n}`. */
const list = (name: string, noun: string, fields: string) => `
  <div class="list" data-list="${name}">
    <template>
      <fieldset class="row">
        <legend>${noun}</legend>
        ${fields}
        <button type="button" class="quiet" data-remove>Remove</button>
      </fieldset>
    </template>
    <div class="rows"></div>
    <button type="button" class="secondary" data-add>Add a ${noun.toLowerCase()}</button>
  </div>`;

const countryNames = Object.fromEntries(countries.map(({ code, name }) => [code, name]));

export const applyPage = `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Apply as a startup · Founder Video</title>
  <link rel="stylesheet" href="/apply/fonts/index.css">
  <link rel="stylesheet" href="/apply/style.css">
  <script type="module" src="/apply/main.js"></script>
</head>
<body>
  <header><a class="brand" href="/">Founder<span>Video</span></a></header>
  <main>
    <form method="post" novalidate>
      <h1>Your startup, <span>in one minute</span></h1>
      <p class="lead">Send us your pitch video and your story. What you type stays in this browser until you send it.</p>
      <ol class="steps">
        <li>You apply here.</li>
        <li>We review it and invite you to the app.</li>
        <li>Your profile goes live when you approve it.</li>
      </ol>
      <noscript><p class="error">This form needs JavaScript to upload your video.</p></noscript>

      <section>
        <h2>Contact</h2>
        ${input('contactName', 'Your name', { attributes: 'autocomplete="name"' })}
        ${input('contactEmail', 'Email', {
          hint: 'Your invitation comes here. Investors never see it.',
          attributes:
            'inputmode="email" autocomplete="email" autocapitalize="none" spellcheck="false"',
        })}
      </section>

      <section>
        <h2>Startup</h2>
        ${input('name', 'Startup name', { attributes: 'autocomplete="organization"' })}
        ${input('tagline', 'Tagline', { hint: 'One line, shown over your video.', limit: LIMITS.tagline })}
        <div class="columns">
          ${select('sector', 'Sector', SECTOR_LABELS)}
          ${select('stage', 'Stage', STAGE_LABELS)}
          ${select('country', 'Country', countryNames)}
        </div>
      </section>

      <section>
        <h2>Pitch video</h2>
        <div class="field">
          <div class="video">
            <img id="video-poster" alt="" hidden>
            <div class="video-facts">
              <p id="video-name"></p>
              <p class="hint" id="video-status" role="status"></p>
              <progress id="video-progress" aria-label="Upload" hidden></progress>
            </div>
            <button type="button" class="secondary" id="pitchUploadId" aria-describedby="pitchUploadId-error">Choose a video</button>
            <input type="file" id="video-file" accept="video/*,.mov" hidden>
          </div>
          <p class="error" id="pitchUploadId-error" aria-live="polite"></p>
        </div>
      </section>

      <section>
        <h2>Your story</h2>
        ${textarea('problem', 'Problem', 'What is wrong today, and for whom?')}
        ${textarea('solution', 'Solution', 'How do you put it right?')}
        ${textarea('product', 'Product', 'What have you built so far?')}
        ${textarea('market', 'Market', 'Who pays, and how many are they?')}
        ${textarea('traction', 'Traction', 'Customers, pilots, revenue or other proof.')}
      </section>

      <section>
        <h2>More about you <small>Optional</small></h2>
        ${list('team', 'Team member', input('team.{n}.name', 'Name') + input('team.{n}.role', 'Role'))}
        ${list(
          'milestones',
          'Milestone',
          input('milestones.{n}.date', 'Date', { attributes: 'type="date" max="9999-12-31"' }) +
            input('milestones.{n}.title', 'What happened'),
        )}
        ${list(
          'faqs',
          'Common question',
          input('faqs.{n}.question', 'Question') + textarea('faqs.{n}.answer', 'Answer'),
        )}
      </section>

      <p class="error" id="form-error" role="alert"></p>
      <button id="send" disabled>Send application</button>
    </form>

    <div id="confirmation" tabindex="-1" hidden>
      <div class="tick" aria-hidden="true">✓</div>
      <h1>Application sent</h1>
      <p class="lead">A confirmation is on its way to <strong id="confirmation-email"></strong>. When we start the review, your invitation to the app comes to the same address.</p>
    </div>
  </main>
  <footer>${WORDING.disclaimer}</footer>
</body>
</html>`;
