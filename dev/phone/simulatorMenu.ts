import { registerDevMenuItems } from 'expo-dev-client';
import { Alert } from 'react-native';

import type { Simulator } from '../simulator/createSimulator';
import { createLangtangAscent, createLangtangDescent } from '../simulator/demoTracks';
import { OFF_ROUTE_DISTANCE_M } from '../simulator/simulatorState';

/** Puts the simulator's controls in the development build's menu. */
export function registerSimulatorMenu(simulator: Simulator): Promise<void> {
  const { store } = simulator;

  async function showSignInCode(): Promise<void> {
    const signInCode = await simulator.server.findSignInCode();
    Alert.alert(signInCode?.code ?? 'No code has been sent', signInCode?.to);
  }

  const actions: Record<string, () => void> = {
    'Show the newest sign-in code': () => void showSignInCode(),
    'Play at 1×': () => store.setState({ motion: 'moving', speedFactor: 1 }),
    'Play at 60×': () => store.setState({ motion: 'moving', speedFactor: 60 }),
    'Stand still at 60×': () => store.setState({ motion: 'still', speedFactor: 60 }),
    Stop: () => store.setState({ motion: 'stopped' }),
    'Leave the route': () => store.setState({ offRouteM: OFF_ROUTE_DISTANCE_M }),
    'Rejoin the route': () => store.setState({ offRouteM: 0 }),
    'Load the trek up': () => void simulator.loadTrack(createLangtangAscent()),
    'Load the trek down': () => void simulator.loadTrack(createLangtangDescent()),
  };
  return registerDevMenuItems(
    Object.entries(actions).map(([name, callback]) => ({ name, callback })),
  );
}
