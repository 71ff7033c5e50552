import { Image, type ImageSource } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { Icon } from '../Icon';

const RETRY_DELAY_MS = 10_000;

export function PhotoThumbnail({ source }: Readonly<{ source: ImageSource }>): ReactElement {
  const [failedUri, setFailedUri] = useState<string>();
  const hasFailed = failedUri === source.uri;

  // expo-image loads a source once, so a thumbnail that failed offline needs a new Image.
  useEffect(() => {
    const timer = hasFailed ? setTimeout(() => setFailedUri(undefined), RETRY_DELAY_MS) : undefined;
    return () => clearTimeout(timer);
  }, [hasFailed]);

  return (
    <View aria-hidden testID="photo-thumbnail" style={styles.frame}>
      <Icon name="image-outline" />
      {!hasFailed && (
        <Image
          source={source}
          recyclingKey={source.uri}
          onError={() => setFailedUri(source.uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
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
