import Constants from 'expo-constants';

export function releaseServerUrl(): string {
  const url: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof url !== 'string') throw new Error('Build the app with PUBLIC_URL set to its server');
  return url;
}
