import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Comment } from '../../api/generatedApi';
import { formatElapsedTime } from '../../i18n/dates';
import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { IconLabel } from '../IconLabel';

type Props = Readonly<{ comment: Comment; currentTime: Date; onShowActions: () => void }>;

export function CommentRow({ comment, currentTime, onShowActions }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View accessible style={styles.body}>
        <View style={styles.metadata}>
          <AppText
            variant={comment.isLogAuthor ? 'caption' : 'code'}
            color={comment.isLogAuthor ? 'accent' : 'textSecondary'}
          >
            {comment.isLogAuthor ? t('comments.writer') : comment.authorCode}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatElapsedTime(t, new Date(comment.createdAt), currentTime)}
          </AppText>
        </View>
        <AppText color={comment.isHidden ? 'textSecondary' : 'textPrimary'}>{comment.text}</AppText>
        {comment.isHidden && (
          <IconLabel icon="eye-off-outline" color="danger" label={t('log.hiddenMessage')} />
        )}
      </View>
      <IconButton
        icon="dots-horizontal"
        size={18}
        label={t('comments.actions')}
        onPress={onShowActions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -10 },
  body: { flex: 1, gap: 2 },
  metadata: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.small },
});
