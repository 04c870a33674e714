import { Linking } from 'react-native';
import { logFailure } from './errors';

export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(logFailure('Opening a URL'));
}
