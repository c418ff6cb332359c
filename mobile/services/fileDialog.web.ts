type DialogOptions = Partial<Pick<HTMLInputElement, 'accept' | 'multiple' | 'capture'>>;

/** Opens the browser's file dialog. Cancelling it gives no files. */
export async function askForFiles(options: DialogOptions): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), options);
  input.type = 'file';
  input.hidden = true;
  // Safari sends no event to an input that is outside the page.
  document.body.append(input);
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  input.remove();
  return Array.from(input.files ?? []);
}
