import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { requestPermission } from './permissions';

describe('requestPermission', () => {
  it('starts no system prompt when access is already granted', async () => {
    expect(await requestPermission('camera')).toBe(true);
    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });
});
