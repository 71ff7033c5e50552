// Subpath imports keep every other weight and icon set out of the bundle.
import { GowunBatang_400Regular } from '@expo-google-fonts/gowun-batang/400Regular';
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { fontFamilies } from './typography';

export const fontAssets = {
  [fontFamilies.serif]: GowunBatang_400Regular,
  [fontFamilies.mono]: IBMPlexMono_500Medium,
  ...MaterialCommunityIcons.font,
};
