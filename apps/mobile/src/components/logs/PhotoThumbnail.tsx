import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { Icon } from '../Icon';

export function PhotoThumbnail({ source }: Readonly<{ source: ImageSource }>): ReactElement {
  return (
    <View aria-hidden testID="photo-thumbnail" style={styles.frame}>
      <Icon name="image-outline" />
      <Image source={source} recyclingKey={source.uri} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.inputSurface,
  },
});
