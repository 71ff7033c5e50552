import type { MoonPhase } from '@moonline/domain';
import type { ImageSource } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { joinLabels } from '../accessibility';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { IconLabel } from '../IconLabel';
import { PressableSurface } from '../PressableSurface';
import { LogCardFooter } from './LogCardFooter';
import type { LogStatus } from './logStatus';
import { PhotoThumbnail } from './PhotoThumbnail';

type Props = Readonly<{
  log: Readonly<{ text: string; moonPhase: MoonPhase; musicUrl: string | null }>;
  moonAge: number;
  caption: string;
  status: LogStatus;
  photoSource: ImageSource | null;
  onPress: () => void;
  onShowActions?: () => void;
  children?: ReactNode;
}>;

export function RecordCard({
  log,
  moonAge,
  caption,
  status,
  photoSource,
  onPress,
  onShowActions,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const label = joinLabels(
    log.text,
    t(`phases.${log.moonPhase}`),
    caption,
    status.spokenLabel ?? status.label,
    photoSource && t('log.hasPhoto'),
    log.musicUrl && t('log.hasMusic'),
  );
  return (
    <View>
      <PressableSurface accessibilityLabel={label} onPress={onPress}>
        <View style={[styles.body, onShowActions && styles.bodyBesideActions]}>
          {photoSource && <PhotoThumbnail source={photoSource} />}
          <AppText variant="logText" numberOfLines={5} style={styles.text}>
            {log.text}
          </AppText>
        </View>
        <LogCardFooter moonAge={moonAge} caption={caption}>
          {log.musicUrl && <Icon name="music-note" size={16} />}
          <IconLabel {...status} />
        </LogCardFooter>
        {children}
      </PressableSurface>
      {onShowActions && (
        <View style={styles.actions}>
          <IconButton
            icon="dots-vertical"
            size={20}
            label={t('log.actions')}
            onPress={onShowActions}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', gap: spacing.medium },
  bodyBesideActions: { paddingRight: 20 },
  text: { flex: 1 },
  // Without a background, Android's gesture handler passes the tap through to the card.
  actions: {
    position: 'absolute',
    top: 9,
    right: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.touchBarrier,
  },
});
