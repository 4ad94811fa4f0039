import { Share } from 'react-native';
import type { ShareSheet } from '../shared/services/system';

export const shareSheet: ShareSheet = {
  async shareText(message) {
    await Share.share({ message });
  },
};
