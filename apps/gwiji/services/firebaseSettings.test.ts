import { getFirebaseSettings } from './firebaseSettings';

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { FIREBASE_API_KEY: 'key', FIREBASE_APP_ID: '' } },
}));

describe('getFirebaseSettings', () => {
  it('names the missing setting', () => {
    expect(getFirebaseSettings).toThrow('Required setting FIREBASE_APP_ID');
  });
});
