import { Platform } from 'react-native';
import { phone } from '../support/phone';

export const AndroidImportance = { HIGH: 6 };

export async function getPermissionsAsync() {
  const { areAllowed, willAnswer } = phone.notifications;
  return { granted: areAllowed, canAskAgain: willAnswer !== undefined };
}

/** The system asks once, and Android only after the app has made a channel. */
export async function requestPermissionsAsync() {
  const { willAnswer, hasChannel } = phone.notifications;
  if (willAnswer !== undefined && (hasChannel || Platform.OS === 'ios')) {
    Object.assign(phone.notifications, { areAllowed: willAnswer, willAnswer: undefined });
  }
  return getPermissionsAsync();
}

export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async () => void (phone.notifications.hasChannel = true);
export const scheduleNotificationAsync = async (request) =>
  void phone.notifications.shown.push(request);
export const dismissAllNotificationsAsync = async () => void phone.notifications.shown.splice(0);
export const getLastNotificationResponse = () => phone.notifications.lastTap;
export const clearLastNotificationResponse = () => void (phone.notifications.lastTap = null);

export function addNotificationResponseReceivedListener(listener) {
  const { tapListeners } = phone.notifications;
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}
