import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from '../services/platform';

export function createConnectivity(): Connectivity {
  // The default reachability probe polls a third-party server.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    watchOnline: listener =>
      NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false)),
  };
}
