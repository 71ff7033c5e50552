import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppErrorCode } from '../../errors';
import { translateError } from '../../i18n/translateError';
import { Button } from '../Button';
import { StatusMessage } from './StatusMessage';

type Props = Readonly<{ errorCode: AppErrorCode; onRetry: () => void }>;

export function LoadFailure({ errorCode, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const isOffline = errorCode === 'offline';
  return (
    <StatusMessage
      icon={isOffline ? 'cloud-off-outline' : 'weather-cloudy-alert'}
      title={isOffline ? t('errors.offline') : t('common.loadFailed')}
      message={isOffline ? t('common.loadsWhenOnline') : translateError(t, errorCode)}
    >
      <Button
        variant="secondary"
        isCompact
        icon="refresh"
        label={t('common.retry')}
        onPress={onRetry}
      />
    </StatusMessage>
  );
}
