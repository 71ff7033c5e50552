import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Comment, Log } from '../../api/generatedApi';
import { isCommentable } from '../../application/comments';
import { useLogDetail } from '../../application/logs';
import { IconButton } from '../../components/IconButton';
import { LoadFailure } from '../../components/lists/LoadFailure';
import { SkeletonCards } from '../../components/lists/SkeletonCards';
import { StatusMessage } from '../../components/lists/StatusMessage';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TitleBar } from '../../components/TitleBar';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { goBackIfFocused } from '../goBackIfFocused';
import { CommentSheet } from '../logActions/CommentSheet';
import { OwnLogSheet } from '../logActions/OwnLogSheet';
import { SharedLogSheet } from '../logActions/SharedLogSheet';
import { CommentThread } from './CommentThread';
import { LogContent } from './LogContent';

/** A sheet holds its own copy, since its action can remove the log while the sheet is still open. */
type SheetTarget = Readonly<{ log: Log; comment?: Comment }>;

export function LogDetailScreen({
  navigation,
  route,
}: StackScreenProps<'LogDetail'>): ReactElement {
  const { t } = useTranslation();
  const { logId, isNewlyOpened = false } = route.params;
  const { log, errorCode, refetchLog } = useLogDetail(logId);
  const [sheetTarget, setSheetTarget] = useState<SheetTarget | null>(null);

  function renderBody(): ReactElement {
    if (errorCode === 'not_found') {
      return (
        <StatusMessage
          icon="weather-windy"
          title={t('log.unavailableTitle')}
          message={t('log.unavailableMessage')}
        />
      );
    }
    if (!log) {
      return (
        <View style={styles.padded}>
          {errorCode ? (
            <LoadFailure errorCode={errorCode} onRetry={refetchLog} />
          ) : (
            <SkeletonCards count={2} />
          )}
        </View>
      );
    }
    const content = (
      <LogContent
        log={log}
        isNewlyOpened={isNewlyOpened}
        onOpenPhoto={(photo) => navigation.navigate('Photo', photo)}
      />
    );
    return isCommentable(log) || log.commentCount > 0 ? (
      <CommentThread
        log={log}
        header={<View style={styles.padded}>{content}</View>}
        onRefresh={refetchLog}
        onShowActions={(comment) => setSheetTarget({ log, comment })}
      />
    ) : (
      <ScrollContent>{content}</ScrollContent>
    );
  }

  function renderSheet(target: SheetTarget): ReactElement {
    const sheetProps = { onClosed: () => setSheetTarget(null) };
    if (target.comment) {
      return <CommentSheet log={target.log} comment={target.comment} {...sheetProps} />;
    }
    return target.log.isViewerAuthor ? (
      <OwnLogSheet log={target.log} onDeleted={() => goBackIfFocused(navigation)} {...sheetProps} />
    ) : (
      <SharedLogSheet logId={logId} onRemoved={() => goBackIfFocused(navigation)} {...sheetProps} />
    );
  }

  return (
    <Screen hasBottomBar={log !== null && isCommentable(log)}>
      <TitleBar onBack={navigation.goBack}>
        {log && (
          <IconButton
            icon="dots-horizontal"
            color="textPrimary"
            label={t('log.actions')}
            onPress={() => setSheetTarget({ log })}
          />
        )}
      </TitleBar>
      {renderBody()}
      {sheetTarget && renderSheet(sheetTarget)}
    </Screen>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.large, paddingBottom: spacing.large },
});
