import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import type { LinkOpener } from '../linkOpener';

export const expoLinkOpener: LinkOpener = {
  async openUrl(url) {
    if (url.startsWith('https:')) {
      await openBrowserAsync(url);
    } else {
      await Linking.openURL(url);
    }
  },
  openAppSettings: () => Linking.openSettings(),
};
