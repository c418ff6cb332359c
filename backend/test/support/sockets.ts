import { serverEvents } from '@founder-video/contract';
import { expect } from 'bun:test';
import { io } from 'socket.io-client';

export async function eventually(check, seconds = 20) {
  for (const deadline = Date.now() + seconds * 1000; ; await Bun.sleep(10)) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
  }
}

/** A connected socket that records what it hears. Rejects with the server's reason if refused. */
export async function openSocket(url, token) {
  const options = { transports: ['websocket'], reconnection: false, forceNew: true };
  const socket = io(url, { ...options, auth: { token } });
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));

  /** The payloads of one event so far, each held to the contract. */
  const heard = (name) =>
    events
      .filter((event) => event.name === name)
      .map(({ payload }) => (expect(payload).toEqual(serverEvents[name].parse(payload)), payload));

  /** Waits for the `count`th event of a name, and answers its payload. */
  const next = (name, count = 1) =>
    eventually(() => (expect(heard(name)[count - 1]).toBeDefined(), heard(name)[count - 1]));

  return { socket, events, heard, next };
}
