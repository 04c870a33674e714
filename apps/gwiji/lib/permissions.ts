import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import {
  getCameraPermissionsAsync,
  getMediaLibraryPermissionsAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

const ANDROID_10_API_LEVEL = 29;

const PERMISSION_APIS = {
  camera: { getStatus: getCameraPermissionsAsync, requestAccess: requestCameraPermissionsAsync },
  microphone: { getStatus: getRecordingPermissionsAsync, requestAccess: requestRecordingPermissionsAsync },
  photos: { getStatus: getMediaLibraryPermissionsAsync, requestAccess: requestMediaLibraryPermissionsAsync },
};

export type DevicePermission = keyof typeof PERMISSION_APIS;

/** expo-image-picker checks the photos permission only on Android 9 and lower, where it is the storage permission. */
function isPermissionRequired(permission: DevicePermission): boolean {
  return permission !== 'photos' || (Platform.OS === 'android' && Platform.Version < ANDROID_10_API_LEVEL);
}

/** A permission that this system does not require counts as granted. */
export async function hasPermission(permission: DevicePermission): Promise<boolean> {
  if (!isPermissionRequired(permission)) return true;
  return (await PERMISSION_APIS[permission].getStatus()).granted;
}

/** Shows the system prompt unless the user has already decided, and returns whether access is granted. */
export async function requestPermission(permission: DevicePermission): Promise<boolean> {
  // On Android a request pauses the activity even when access is granted, which restarts the Firestore streams.
  if (await hasPermission(permission)) return true;
  return (await PERMISSION_APIS[permission].requestAccess()).granted;
}
