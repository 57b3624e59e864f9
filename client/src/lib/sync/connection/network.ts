import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise poll a third party to learn whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports joining, leaving or changing a network. Returns a function that stops. */
export function onNetworkChange(listener: (connected: boolean) => void): () => void {
  let previous: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type} ${isConnected}`;
    if (previous !== undefined && network !== previous) listener(isConnected !== false);
    previous = network;
  });
}
