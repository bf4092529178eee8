import { AppState, type AppStateStatus } from 'react-native';

/** Changes React Native's mocked AppState and notifies the listeners added during this test. */
export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  for (const [eventType, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (eventType === 'change') listener(state);
  }
}
