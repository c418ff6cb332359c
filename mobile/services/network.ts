import { routes } from '@founder-video/contract';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { serverUrl } from './serverAddress';

// "Online" means that our server answers. Left alone, NetInfo would ask a Google host instead.
NetInfo.configure({
  reachabilityUrl: `${serverUrl}/api${routes.health.path}`,
  reachabilityTest: async (response) => response.ok,
  reachabilityShortTimeout: 3_000,
  reachabilityLongTimeout: 5 * 60_000,
  useNativeReachability: false,
});

onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isInternetReachable }) => {
    // It is null while a check is under way, which must not make the offline banner flicker.
    if (typeof isInternetReachable === 'boolean') setOnline(isInternetReachable);
  }),
);

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
});

export function noteServerAnswered(): void {
  onlineManager.setOnline(true);
}

/** One lost call or socket proves little, so it only prompts a fresh check. */
export function noteServerSilent(): void {
  if (onlineManager.isOnline()) void NetInfo.refresh();
}

/** Calls the listener when the phone has no network at all, as in airplane mode. */
export function onLinkLost(listener: () => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => isConnected === false && listener());
}

/** Calls the listener whenever the server comes back in reach or the app returns to the front. */
export function onChanceToReconnect(listener: () => void): () => void {
  const stops = [onlineManager, focusManager].map((manager) =>
    manager.subscribe((isBack) => isBack && listener()),
  );
  return () => stops.forEach((stop) => stop());
}
