import type { NotificationKind } from '@moonline/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Notification } from '../api/generatedApi';
import { formatElapsedTime } from '../i18n/dates';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { joinLabels } from './accessibility';
import { AppText } from './AppText';
import { CodeSentence } from './CodeSentence';
import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';

const ICON_SIZE = 18;
const KIND_ICONS: Record<NotificationKind, IconName> = {
  first_observation: 'telescope',
  comment: 'comment-outline',
  friend_request: 'account-plus-outline',
};

type Props = Readonly<{ notification: Notification; currentTime: Date; onPress: () => void }>;

export function NotificationCard({ notification, currentTime, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { kind, actorCode, logExcerpt, isRead, createdAt } = notification;
  const sentence = t(`activity.${kind}`, { code: actorCode });
  const elapsedTime = formatElapsedTime(t, new Date(createdAt), currentTime);
  return (
    <PressableSurface
      accessibilityLabel={joinLabels(
        !isRead && t('activity.unread'),
        sentence,
        logExcerpt,
        elapsedTime,
      )}
      onPress={onPress}
      style={!isRead && styles.unreadCard}
    >
      <View style={styles.row}>
        <Icon name={KIND_ICONS[kind]} color="accent" size={ICON_SIZE} />
        <CodeSentence sentence={sentence} code={actorCode} color="textPrimary" />
        <AppText variant="caption" color="textSecondary" style={styles.time}>
          {elapsedTime}
        </AppText>
        {!isRead && <View style={styles.unreadDot} />}
      </View>
      {logExcerpt !== null && (
        <AppText variant="excerpt" color="textSecondary" numberOfLines={1} style={styles.excerpt}>
          {logExcerpt}
        </AppText>
      )}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  unreadCard: { borderColor: colors.outline },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  time: { flexShrink: 0, marginLeft: 'auto' },
  unreadDot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
  excerpt: { paddingLeft: ICON_SIZE + spacing.small },
});
