import NetInfo from '@react-native-community/netinfo';

export const OFFLINE_MESSAGE = 'You are offline';

// By default NetInfo polls an outside address, and nothing may leave the device.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** An unknown state counts as online: the request itself will tell. */
export async function isOnline(): Promise<boolean> {
  return (await NetInfo.refresh()).isConnected !== false;
}
