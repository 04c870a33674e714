import Constants from 'expo-constants';

export interface FirebaseSettings {
  apiKey: string;
  appId: string;
  projectId: string;
  functionsRegion: string;
}

function getRequiredSetting(name: string): string {
  const value: unknown = Constants.expoConfig?.extra?.[name];
  if (typeof value !== 'string' || value === '')
    throw new Error(`Required setting ${name} was not set when the app was built.`);
  return value;
}

export function getFirebaseSettings(): FirebaseSettings {
  return {
    apiKey: getRequiredSetting('FIREBASE_API_KEY'),
    appId: getRequiredSetting('FIREBASE_APP_ID'),
    projectId: getRequiredSetting('FIREBASE_PROJECT_ID'),
    functionsRegion: getRequiredSetting('FUNCTIONS_REGION'),
  };
}
