import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const addEventListener = jest.mocked(AppState.addEventListener);

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

/** Call after each test of a file that uses `setAppState`. */
export function resetAppState() {
  AppState.currentState = 'active';
  addEventListener.mockClear();
}
