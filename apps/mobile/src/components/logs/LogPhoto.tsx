import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors } from '../../theme/colors';
import { durationsMs, radii, spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const MIN_ASPECT_RATIO = 0.9;
const MAX_ASPECT_RATIO = 2.4;

type Props = Readonly<{
  source: ImageSource;
  aspectRatio: number;
  description: string;
  onPress: () => void;
}>;

export function LogPhoto({ source, aspectRatio, description, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const frameStyle = [
    styles.frame,
    { aspectRatio: Math.min(Math.max(aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO) },
  ];

  if (status === 'failed') {
    return (
      <Touchable
        aria-label={t('photo.loadFailed')}
        onPress={() => setStatus('loading')}
        style={frameStyle}
      >
        <Icon name="image-refresh-outline" size={28} />
        <AppText color="textSecondary" isCentered style={styles.message}>
          {t('photo.loadFailed')}
        </AppText>
      </Touchable>
    );
  }
  return (
    <Touchable
      aria-label={description}
      aria-busy={status === 'loading'}
      accessibilityHint={t('photo.openHint')}
      onPress={onPress}
      style={frameStyle}
    >
      {status === 'loading' && <ActivityIndicator color={colors.textSecondary} />}
      <Image
        testID="log-photo"
        source={source}
        transition={durationsMs.fade}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.huge },
  frame: {
    width: '100%',
    alignItems: 'center',
    gap: spacing.small,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
