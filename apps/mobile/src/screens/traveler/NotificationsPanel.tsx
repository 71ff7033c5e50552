import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  requestNotificationPermission,
  useNotificationPermission,
} from '../../application/notifications';
import { useRuntime } from '../../application/runtimeContext';
import { Confirmation } from '../../components/sheets/Confirmation';

export function NotificationsPanel(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const permission = useNotificationPermission() ?? 'undetermined';
  const canPrompt = permission === 'undetermined';
  return (
    <Confirmation
      title={t('notifications.title')}
      message={t(`notifications.${permission}`)}
      confirmLabel={canPrompt ? t('common.turnOn') : t('common.openSettings')}
      dismissLabel={t('common.close')}
      onConfirm={() =>
        canPrompt
          ? requestNotificationPermission(runtime)
          : runtime.services.linkOpener.openAppSettings()
      }
    />
  );
}
