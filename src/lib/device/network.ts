import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';

export const OFFLINE_MESSAGE = 'You are offline';

// By default NetInfo polls an outside address, and nothing may leave the device.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** An unknown state counts as online: the request itself will tell. Phones report one as not connected. */
export async function isOnline(): Promise<boolean> {
  const { isConnected, type } = await NetInfo.refresh();
  return isConnected !== false || (Platform.OS !== 'web' && type === 'unknown');
}
