/** The file itself is at fault, so trying again cannot help. The message is fit to show. */
export class MediaRefusal extends Error {
  override name = 'MediaRefusal';
}
