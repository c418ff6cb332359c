import { phone } from '../support/phone';

export const AndroidImportance = { HIGH: 6 };

const permission = async () => ({ granted: phone.notifications.areAllowed, canAskAgain: false });

export const getPermissionsAsync = permission;
export const requestPermissionsAsync = permission;
export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async () => null;
export const scheduleNotificationAsync = async (request) =>
  void phone.notifications.shown.push(request);
export const dismissAllNotificationsAsync = async () => void phone.notifications.shown.splice(0);
export const getLastNotificationResponse = () => null;
export const clearLastNotificationResponse = () => {};

export function addNotificationResponseReceivedListener(listener) {
  phone.notifications.tap = (request) => listener({ notification: { request } });
  return { remove: () => delete phone.notifications.tap };
}
