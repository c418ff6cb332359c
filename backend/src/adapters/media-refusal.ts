import { Refusal } from '../utils/refusal';

/** The file itself is at fault, so trying again cannot help. */
export class MediaRefusal extends Refusal {
  constructor(message: string) {
    super('invalid', message);
  }
}
