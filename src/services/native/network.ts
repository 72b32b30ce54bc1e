import NetInfo from '@react-native-community/netinfo';
import type {Network} from '../network';

export function createNetwork(): Network {
  // By default, the library polls a Google server on iOS from its first use onward.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    async isOnline() {
      const {isConnected} = await NetInfo.fetch();
      // Null means not known yet, in which case a request is worth trying.
      return isConnected !== false;
    },
  };
}
