import { AppState } from 'react-native';
import type { AppVisibility } from '../shared/services/system';

export const appVisibility: AppVisibility = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
    return () => subscription.remove();
  },
};
