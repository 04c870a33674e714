import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import {
  getCameraPermissionsAsync,
  getMediaLibraryPermissionsAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

const PERMISSION_APIS = {
  camera: { getStatus: getCameraPermissionsAsync, requestAccess: requestCameraPermissionsAsync },
  microphone: { getStatus: getRecordingPermissionsAsync, requestAccess: requestRecordingPermissionsAsync },
  photos: { getStatus: getMediaLibraryPermissionsAsync, requestAccess: requestMediaLibraryPermissionsAsync },
};

export type DevicePermission = keyof typeof PERMISSION_APIS;

export async function hasPermission(permission: DevicePermission): Promise<boolean> {
  return (await PERMISSION_APIS[permission].getStatus()).granted;
}

/** Shows the system prompt unless the user has already decided, and returns whether access is granted. */
export async function requestPermission(permission: DevicePermission): Promise<boolean> {
  // On Android a request pauses the activity even when access is granted, which restarts the Firestore streams.
  if (await hasPermission(permission)) return true;
  return (await PERMISSION_APIS[permission].requestAccess()).granted;
}
