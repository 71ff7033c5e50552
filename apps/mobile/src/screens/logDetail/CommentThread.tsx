import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Comment, Log } from '../../api/generatedApi';
import { isCommentable, useComments } from '../../application/comments';
import { useCurrentTime } from '../../application/useCurrentTime';
import { AppText } from '../../components/AppText';
import { PagedList, type PagedListHandle } from '../../components/lists/PagedList';
import { CommentRow } from '../../components/logs/CommentRow';
import { CommentComposer } from './CommentComposer';

type Props = Readonly<{
  log: Log;
  header: ReactNode;
  onRefresh: () => Promise<unknown>;
  onShowActions: (comment: Comment) => void;
}>;

export function CommentThread({ log, header, onRefresh, onShowActions }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const comments = useComments(log.id);
  const currentTime = useCurrentTime();
  const listRef = useRef<PagedListHandle>(null);
  const [postedCount, setPostedCount] = useState(0);

  // An effect, so that the list has rendered the new comment before it scrolls.
  useEffect(() => {
    if (postedCount > 0) {
      listRef.current?.scrollToEnd();
    }
  }, [postedCount]);

  return (
    // The keyboard covers the composer's own padding for the home indicator.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.thread}
    >
      <PagedList
        ref={listRef}
        testID="comment-list"
        isSecondary
        list={{
          ...comments,
          refreshItems: () => Promise.all([comments.refreshItems(), onRefresh()]),
        }}
        renderItem={(comment) => (
          <CommentRow
            comment={comment}
            currentTime={currentTime}
            onShowActions={() => onShowActions(comment)}
          />
        )}
        getItemKey={(comment) => comment.id}
        header={header}
        emptyState={<AppText color="textSecondary">{t('comments.empty')}</AppText>}
      />
      {isCommentable(log) && (
        <CommentComposer log={log} onPosted={() => setPostedCount((count) => count + 1)} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1 },
});
