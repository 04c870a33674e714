import { requestCameraPermissionsAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { deniedPermissions, setSystemVersion } from '../../../test/jest/mediaModules';
import { requestPermission } from './permissions';

describe('requestPermission', () => {
  it('starts no system prompt when access is already granted', async () => {
    expect(await requestPermission('camera')).toBe(true);
    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  it.each([
    { system: 'android', version: 28, isGranted: false, promptCount: 1 },
    { system: 'android', version: 29, isGranted: true, promptCount: 0 },
    { system: 'ios', version: '18.0', isGranted: true, promptCount: 0 },
  ])(
    'returns $isGranted for denied photos on $system $version',
    async ({ system, version, isGranted, promptCount }) => {
      jest.replaceProperty(Platform, 'OS', system);
      setSystemVersion(version);
      deniedPermissions.add('photos');
      requestMediaLibraryPermissionsAsync.mockClear();

      expect(await requestPermission('photos')).toBe(isGranted);
      expect(requestMediaLibraryPermissionsAsync).toHaveBeenCalledTimes(promptCount);
    },
  );
});
