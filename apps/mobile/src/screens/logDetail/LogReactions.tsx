import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Log } from '../../api/generatedApi';
import { openLink } from '../../application/device';
import { useLikeToggle, useSaveToggle } from '../../application/reactions';
import { useRuntime } from '../../application/runtimeContext';
import { joinLabels } from '../../components/accessibility';
import { ActionChip } from '../../components/ActionChip';
import { IconLabel } from '../../components/IconLabel';
import { showToast } from '../../components/toast';
import { getErrorCode } from '../../errors';
import { translateError } from '../../i18n/translateError';
import { spacing } from '../../theme/metrics';

export function LogReactions({ log }: Readonly<{ log: Log }>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const toggleLike = useLikeToggle(log);
  const toggleSave = useSaveToggle(log);
  const { musicUrl } = log;
  const likeCountLabel = t('log.likeCount', { count: log.likeCount });

  function showError(error: unknown): void {
    showToast(translateError(t, getErrorCode(error)));
  }

  return (
    <View style={styles.row}>
      {!log.isViewerAuthor && (
        <ActionChip
          icon={log.isLiked ? 'heart' : 'heart-outline'}
          label={log.likeCount > 0 ? String(log.likeCount) : t('log.like')}
          accessibilityLabel={joinLabels(
            log.isLiked ? t('log.unlike') : t('log.like'),
            likeCountLabel,
          )}
          isActive={log.isLiked}
          onPress={() => toggleLike().catch(showError)}
        />
      )}
      {log.isViewerAuthor && log.likeCount > 0 && (
        <View style={styles.ownLikes}>
          <IconLabel icon="heart" color="accent" variant="label" label={likeCountLabel} />
        </View>
      )}
      <ActionChip
        icon={log.isSaved ? 'bookmark' : 'bookmark-outline'}
        label={log.isSaved ? t('log.saved') : t('log.save')}
        isActive={log.isSaved}
        onPress={() => toggleSave().catch(showError)}
      />
      {musicUrl && (
        <ActionChip
          icon="music-note"
          label={t('music.listen')}
          onPress={() => openLink(runtime, musicUrl).catch(showError)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.small },
  ownLikes: { paddingRight: spacing.tiny },
});
