import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { setAppLockEnabled } from '../../application/appLock';
import { useRuntime } from '../../application/runtimeContext';
import { Confirmation } from '../../components/sheets/Confirmation';
import { showToast } from '../../components/toast';

export function AppLockPanel({ shouldEnable }: Readonly<{ shouldEnable: boolean }>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return (
    <Confirmation
      title={t('appLock.title')}
      message={t('appLock.message')}
      confirmLabel={shouldEnable ? t('common.turnOn') : t('common.turnOff')}
      onConfirm={() => setAppLockEnabled(runtime, shouldEnable)}
      onConfirmed={() => showToast(shouldEnable ? t('appLock.enabled') : t('appLock.disabled'))}
    />
  );
}
