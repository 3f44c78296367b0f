import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../App';
import { devController } from './devController';
import DevBar from './menu/DevBar';

// For the screenshot script and the debugger's console.
globalThis.devController = devController;

/** The dev bar takes its own strip below the app, so it covers no control. */
export default function DevApp() {
  const state = useSyncExternalStore(devController.subscribe, devController.getState);
  return (
    <SafeAreaProvider style={styles.root}>
      <App key={state.launchCount} services={state.services} />
      {state.isBarVisible && <DevBar state={state} />}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  root: { overflow: 'hidden' },
});
