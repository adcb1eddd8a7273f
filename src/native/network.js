import NetInfo from '@react-native-community/netinfo';

/** Returns a network adapter that is online while the server at `apiBaseUrl` answers. */
export function createNetwork(apiBaseUrl) {
  NetInfo.configure({
    // The default, and Android's own check, probe a Google address.
    reachabilityUrl: `${apiBaseUrl}/health`,
    useNativeReachability: false,
  });
  return {
    // Both values are null until they are known, which counts as online.
    subscribe: listener =>
      NetInfo.addEventListener(({isConnected, isInternetReachable}) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
