import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import type { PushRegistration } from '../pushService';

const TOKEN_KEY = 'gwiji.push.token';
/** Present from a sign-out until FCM or APNs has revoked the token. */
const PENDING_REVOCATION_KEY = 'gwiji.push.pendingRevocation';

export function getStoredToken(): Promise<string | null> {
  return AsyncStorage.getItem(TOKEN_KEY);
}

export async function completePendingRevocation(): Promise<void> {
  try {
    if (!(await AsyncStorage.getItem(PENDING_REVOCATION_KEY))) return;
    await Notifications.unregisterForNotificationsAsync();
    await AsyncStorage.multiRemove([TOKEN_KEY, PENDING_REVOCATION_KEY]);
  } catch (error) {
    console.warn('Revoking the push token failed; the next connection retries it.', error);
  }
}

export async function revokeToken(): Promise<void> {
  if (!(await getStoredToken())) return;
  await AsyncStorage.setItem(PENDING_REVOCATION_KEY, 'true');
  await completePendingRevocation();
}

export async function registerToken(): Promise<PushRegistration | null> {
  // A revocation that completed later would revoke the token of the new session.
  await AsyncStorage.removeItem(PENDING_REVOCATION_KEY);
  // This rejects in a build without push credentials and on a phone without Google Play services.
  const token = await Notifications.getDevicePushTokenAsync().catch(() => null);
  if (token?.type !== 'android' && token?.type !== 'ios') return null;

  await AsyncStorage.setItem(TOKEN_KEY, token.data);
  return { pushToken: token.data, pushPlatform: token.type };
}
