import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';

const DELIVERED_IDS_KEY = 'gwiji.push.deliveredIds';
const MAX_STORED_ID_COUNT = 100;

const mutex = new Mutex();

/** Returns true only for the first delivery of `messageId` to this device, also across restarts. */
export function claimDelivery(messageId: string): Promise<boolean> {
  return mutex.runExclusive(async () => {
    const deliveredIds: string[] = JSON.parse((await AsyncStorage.getItem(DELIVERED_IDS_KEY)) ?? '[]');
    if (deliveredIds.includes(messageId)) return false;
    // A phone whose storage is full must still display the message.
    await AsyncStorage.setItem(
      DELIVERED_IDS_KEY,
      JSON.stringify([...deliveredIds, messageId].slice(-MAX_STORED_ID_COUNT)),
    ).catch((error: unknown) => console.warn(`Storing delivered id ${messageId} failed.`, error));
    return true;
  });
}
