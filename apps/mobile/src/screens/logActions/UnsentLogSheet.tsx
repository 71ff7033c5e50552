import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { discardEntry, resendEntry, type OutboxEntry } from '../../application/outbox';
import { useRuntime } from '../../application/runtimeContext';
import { AppText } from '../../components/AppText';
import { ErrorMessage } from '../../components/ErrorMessage';
import { IconLabel } from '../../components/IconLabel';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useToastAction } from '../../components/useAction';
import { translateError } from '../../i18n/translateError';
import { createDeleteMenuItem } from './createDeleteMenuItem';

type Props = Readonly<{ entry: OutboxEntry; onEdit: () => void; onClosed: () => void }>;

export function UnsentLogSheet({ entry, onEdit, onClosed }: Props): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const resending = useToastAction((changes: Partial<OutboxEntry>) =>
    resendEntry(runtime, entry.id, changes),
  );
  const { refusalCode } = entry;
  const isRefused = refusalCode !== null;
  return (
    <MenuSheet
      onClosed={onClosed}
      header={
        <>
          <AppText variant="logText" selectable>
            {entry.text}
          </AppText>
          {isRefused ? (
            <ErrorMessage message={translateError(t, refusalCode)} />
          ) : (
            <IconLabel icon="clock-outline" color="accent" label={t('write.queued')} />
          )}
        </>
      }
      items={[
        isRefused &&
          refusalCode !== 'moderation_rejected' && {
            key: 'retry',
            icon: 'refresh',
            label: t('common.retry'),
            onSelected: () => resending.run({}),
          },
        isRefused && {
          key: 'edit',
          icon: 'pencil-outline',
          label: t('edit.title'),
          onSelected: onEdit,
        },
        isRefused &&
          entry.visibility !== 'private' && {
            key: 'private',
            icon: 'lock-outline',
            label: t('outbox.makePrivate'),
            onSelected: () => resending.run({ visibility: 'private' }),
          },
        createDeleteMenuItem(t, {
          label: t('outbox.discard'),
          title: t('outbox.discardTitle'),
          message: t('outbox.discardMessage'),
          onConfirm: () => discardEntry(runtime, entry.id),
        }),
      ]}
    />
  );
}
