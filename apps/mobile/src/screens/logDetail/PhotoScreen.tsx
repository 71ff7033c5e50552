import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { useRemotePhotoSource } from '../../application/photos';
import { IconButton } from '../../components/IconButton';
import type { StackScreenProps } from '../../navigation/routes';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';

export function PhotoScreen({ navigation, route }: StackScreenProps<'Photo'>): ReactElement {
  const { t } = useTranslation();
  const { photoUrl, aspectRatio, description } = route.params;
  const source = useRemotePhotoSource(photoUrl);
  const imageSize = fitContainer(aspectRatio, useWindowDimensions());
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <ResumableZoom maxScale={4}>
        <Image
          accessible
          accessibilityLabel={description}
          source={source}
          style={imageSize}
          allowDownscaling={false}
        />
      </ResumableZoom>
      <View style={[styles.closeButton, { top: insets.top + spacing.small }]}>
        <IconButton
          icon="close"
          color="textPrimary"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  closeButton: {
    position: 'absolute',
    left: spacing.medium,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
