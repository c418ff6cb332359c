import { LIMITS, textLength } from '@founder-video/contract';
import { draft, saveDraft, type Row } from './draft';

type Control = HTMLInputElement | HTMLTextAreaElement | HTMLSelectElement;

export const byId = <Found = HTMLElement>(id: string): Found =>
  document.getElementById(id) as Found;

const all = <Found extends HTMLElement>(selector: string, within: ParentNode = document) => [
  ...within.querySelectorAll<Found>(selector),
];

/** Where the draft keeps a control's value. A row's controls are named like `team.0.role`. */
function slotOf({ name }: Control): [holder: Row, key: string] {
  const [list = '', index, key] = name.split('.');
  return key ? [draft.lists[list]![Number(index)]!, key] : [draft.texts, name];
}

function showCounts(): void {
  for (const counter of all('.count')) {
    const length = textLength(byId<Control>(counter.dataset.for!).value);
    counter.textContent = `${length} / ${counter.dataset.limit}`;
    counter.classList.toggle('over', length > Number(counter.dataset.limit));
  }
}

function fill(within: ParentNode): void {
  for (const control of all<Control>('[name]', within)) {
    const [holder, key] = slotOf(control);
    // Someone on a slow link may type before this script arrives.
    control.value = holder[key] = control.value || (holder[key] ?? '');
  }
  showCounts();
}

function setUpList(list: HTMLElement, onChange: () => void): void {
  const rows = (draft.lists[list.dataset.list!] ??= []);
  const template = list.querySelector('template')!.innerHTML;
  const holder = list.querySelector('.rows')!;
  const add = list.querySelector<HTMLButtonElement>('[data-add]')!;

  function draw() {
    holder.innerHTML = rows.map((_, index) => template.replaceAll('{n}', `${index}`)).join('');
    add.hidden = rows.length >= LIMITS.profileListItems;
    all('[data-remove]', holder).forEach((button, index) => {
      button.onclick = () => {
        const hasText = Object.values(rows[index]!).some(Boolean);
        if (hasText && !confirm('Remove this, with what you typed in it?')) return;
        rows.splice(index, 1);
        draw();
        onChange();
        add.focus();
      };
    });
    fill(holder);
  }

  add.onclick = () => {
    rows.push({});
    draw();
    holder.lastElementChild!.querySelector<Control>('[name]')!.focus();
  };
  draw();
}

/** Puts the draft into the form, and keeps every change in the draft. */
export function setUpFields(form: HTMLFormElement, onChange: () => void): void {
  const changed = () => {
    saveDraft();
    onChange();
  };
  for (const list of all('[data-list]')) setUpList(list, changed);
  fill(form);
  form.addEventListener('input', ({ target }) => {
    const control = target as Control;
    if (!control.name) return;
    const [holder, key] = slotOf(control);
    holder[key] = control.value;
    showCounts();
    changed();
  });
}

/** Shows each message beside its field, and gives the first field at fault. */
export function showErrors(messages: Record<string, string>): HTMLElement | undefined {
  const faulty = all('.field .error').flatMap((place) => {
    const id = place.id.replace(/-error$/, '');
    const control = byId(id);
    if (place.textContent !== (messages[id] ?? '')) place.textContent = messages[id] ?? '';
    if ('name' in control && control.name) control.ariaInvalid = String(id in messages);
    return id in messages ? [control] : [];
  });
  return faulty[0];
}
