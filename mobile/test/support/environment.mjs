import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import PhoneEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { startStandIn } from '../../../scripts/lib/stand-in.mjs';

/**
 * Gives each test file a stand-in server of its own, started when first asked for. The app reaches
 * it through a relay, which is the phone's radio: airplane mode really cuts its connections.
 */
export default class Environment extends PhoneEnvironment {
  #standIn;
  #connections = new Set();
  #timers = new Set();
  #isOnline = true;
  #isOver = false;

  #relay = createServer(async (phoneSide) => {
    this.#track(phoneSide);
    if (!this.#isOnline) return phoneSide.destroy();
    const { port } = new URL(await this.#serverUrl());
    // It may have been cut while the server started. A socket piped into it would never close.
    if (phoneSide.destroyed) return;
    const serverSide = this.#track(connect(port, '127.0.0.1'));
    phoneSide.on('close', () => serverSide.destroy());
    serverSide.on('close', () => phoneSide.end());
    phoneSide.pipe(serverSide).pipe(phoneSide);
  });

  constructor(...args) {
    super(...args);
    this.global.outside = {
      fetch,
      serverUrl: () => this.#serverUrl(),
      setOnline: (isOnline) => this.#setOnline(isOnline),
    };
    // An app's timers die with its process. Here they would outlive the test file.
    this.global.setTimeout = (...call) => {
      const timer = setTimeout(...call);
      if (this.#isOver) clearTimeout(timer);
      else this.#timers.add(timer);
      return timer;
    };
  }

  #track(socket) {
    this.#connections.add(socket);
    socket.on('close', () => this.#connections.delete(socket));
    return socket.setNoDelay().on('error', () => socket.destroy());
  }

  async #serverUrl() {
    this.#standIn ??= startStandIn();
    return (await this.#standIn).url;
  }

  #setOnline(isOnline) {
    this.#isOnline = isOnline;
    if (!isOnline) this.#connections.forEach((socket) => socket.destroy());
  }

  async setup() {
    await super.setup();
    await once(this.#relay.listen(0, '127.0.0.1'), 'listening');
    this.global.process.env.EXPO_PUBLIC_SERVER_URL = `http://127.0.0.1:${this.#relay.address().port}`;
  }

  async teardown() {
    this.#isOver = true;
    this.#timers.forEach(clearTimeout);
    this.#setOnline(false);
    this.#relay.close();
    await (await this.#standIn)?.stop();
    await super.teardown();
  }
}
