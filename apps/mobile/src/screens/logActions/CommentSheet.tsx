import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Comment, Log } from '../../api/generatedApi';
import { deleteComment } from '../../application/comments';
import { reportComment } from '../../application/reports';
import { useRuntime } from '../../application/runtimeContext';
import { AppText } from '../../components/AppText';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { showToast } from '../../components/toast';
import { BlockConfirmation } from './BlockConfirmation';
import { createDeleteMenuItem } from './createDeleteMenuItem';
import { ReportForm } from './ReportForm';

type Props = Readonly<{ log: Log; comment: Comment; onClosed: () => void }>;

export function CommentSheet({ log, comment, onClosed }: Props): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return (
    <MenuSheet
      onClosed={onClosed}
      header={
        <AppText color="textSecondary" isCentered numberOfLines={2}>
          {comment.text}
        </AppText>
      }
      items={[
        !comment.isViewerAuthor && {
          key: 'report',
          icon: 'flag-outline',
          label: t('report.action'),
          content: (
            <ReportForm onReport={(reason) => reportComment(runtime, log.id, comment.id, reason)} />
          ),
        },
        !comment.isViewerAuthor && {
          key: 'block',
          icon: 'cancel',
          label: t('block.author'),
          isDestructive: true,
          content: <BlockConfirmation target={{ commentId: comment.id }} />,
        },
        (comment.isViewerAuthor || log.isViewerAuthor) &&
          createDeleteMenuItem(t, {
            title: t('comments.deleteTitle'),
            message: t('comments.deleteMessage'),
            onConfirm: () => deleteComment(runtime, log.id, comment.id),
            onConfirmed: () => showToast(t('comments.deleted')),
          }),
      ]}
    />
  );
}
