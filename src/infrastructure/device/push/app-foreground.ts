import { AppState } from 'react-native';

/** Calls `listener` each time the app returns to the foreground, for the life of the process. */
export function addForegroundListener(listener: () => void): void {
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });
}
