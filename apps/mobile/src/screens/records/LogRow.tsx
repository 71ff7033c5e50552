import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Log } from '../../api/generatedApi';
import { useRemotePhotoSource } from '../../application/photos';
import { getLogStatus } from '../../components/logs/logStatus';
import { RecordCard } from '../../components/logs/RecordCard';
import { SwipeActions } from '../../components/logs/SwipeActions';
import type { OwnLogAction } from '../logActions/OwnLogSheet';

export type LogActionTarget = Readonly<{ log: Log; initialAction?: OwnLogAction }>;

type Props = Readonly<{
  log: Log;
  caption: string;
  onOpen: (logId: string) => void;
  onShowActions: (target: LogActionTarget) => void;
}>;

export const LogRow = memo(function LogRow({
  log,
  caption,
  onOpen,
  onShowActions,
}: Props): ReactElement {
  const { t } = useTranslation();
  const photoSource = useRemotePhotoSource(log.photoUrl);
  const card = (
    <RecordCard
      log={log}
      moonAge={log.moonAge}
      caption={caption}
      status={getLogStatus(t, log)}
      photoSource={photoSource}
      onPress={() => onOpen(log.id)}
      onShowActions={log.isViewerAuthor ? () => onShowActions({ log }) : undefined}
    />
  );
  if (!log.isViewerAuthor) {
    return card;
  }
  return (
    <SwipeActions
      itemKey={log.id}
      actions={[
        {
          icon: 'eye-outline',
          label: t('visibility.label'),
          color: 'textPrimary',
          onPress: () => onShowActions({ log, initialAction: 'visibility' }),
        },
        {
          icon: 'trash-can-outline',
          label: t('common.delete'),
          color: 'danger',
          onPress: () => onShowActions({ log, initialAction: 'delete' }),
        },
      ]}
    >
      {card}
    </SwipeActions>
  );
});
