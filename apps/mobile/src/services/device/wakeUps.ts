import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// By default it polls an address on the internet to see whether that can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back when the network returns, and when the app comes to the front or leaves it. */
export function onWakeUp(listener: () => void): () => void {
  let wasConnected = true;
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && !wasConnected) listener();
    wasConnected = isConnected !== false;
  });
  const appState = AppState.addEventListener('change', listener);
  return () => {
    stopNetwork();
    appState.remove();
  };
}
