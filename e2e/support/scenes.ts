import { randomUUID } from 'node:crypto';

export const at = ({ id }: { id: string }, body?: object) => ({ params: { id }, body });
export const written = (text: string) => ({ clientId: randomUUID(), text });
