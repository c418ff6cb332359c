import { AppState, DeviceEventEmitter } from 'react-native';

const appStateListeners = new Set<(state: string) => void>();
let isOnline = true;

const connection = () => ({ type: isOnline ? 'wifi' : 'none', isConnected: isOnline, details: {} });

const notificationCentre = () => ({
  areAllowed: true,
  /** What the person will say to the system's question, while it is still unasked. */
  willAnswer: undefined,
  hasChannel: false,
  shown: [],
  lastTap: null,
  tapListeners: new Set(),
  tap(request) {
    const response = (this.lastTap = { notification: { request } });
    this.tapListeners.forEach((listener) => listener(response));
  },
});

/** The phone's hardware, as the fakes in `test/__mocks__` present it to the app. */
export const phone = {
  disk: new Map<string, string>(),
  keychain: new Map<string, string>(),
  /** The keychain cannot be read while the phone itself is locked. */
  isLocked: false,
  biometrics: { isEnrolled: false, recognises: true },
  notifications: notificationCentre(),

  setOnline(online: boolean) {
    isOnline = online;
    globalThis.outside.setOnline(online);
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', connection());
  },

  setAppState(state: 'active' | 'inactive' | 'background') {
    AppState.currentState = state;
    [...appStateListeners].forEach((listener) => listener(state));
  },

  /** Makes it a new phone. */
  reset() {
    phone.disk.clear();
    phone.keychain.clear();
    phone.isLocked = false;
    phone.biometrics = { isEnrolled: false, recognises: true };
    phone.notifications = notificationCentre();
    if (!isOnline) phone.setOnline(true);
    if (AppState.currentState !== 'active') phone.setAppState('active');
  },
};

export const netInfoModule = {
  getCurrentState: async () => connection(),
  configure() {},
  addListener() {},
  removeListeners() {},
};

export function addAppStateListener(type: string, listener: (state: string) => void) {
  if (type === 'change') appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
}
