import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Network } from '../types';

// By default iOS polls a Google server to compute `isInternetReachable`, which is not used here.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** An unknown state (`null`) counts as online, so that the request itself decides. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export const network: Network = {
  isOnline: async () => isConnected(await NetInfo.fetch()),
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(isConnected(state))),
};
