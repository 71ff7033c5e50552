import { getMoonAge } from '@moonline/domain';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { unlockApp, useAutomaticUnlockPrompt } from '../../application/appLock';
import { useRuntime } from '../../application/runtimeContext';
import { useCurrentTime } from '../../application/useCurrentTime';
import { Button } from '../../components/Button';
import { CenteredLayout } from '../../components/CenteredLayout';
import { MoonHeading } from '../../components/MoonHeading';
import { useAction } from '../../components/useAction';

export function LockScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const moonAge = getMoonAge(useCurrentTime());
  const unlocking = useAction(() => unlockApp(runtime));
  useAutomaticUnlockPrompt();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <CenteredLayout
      actions={
        <Button
          icon="lock-open-outline"
          label={t('appLock.unlock')}
          isBusy={unlocking.isBusy}
          onPress={unlocking.run}
        />
      }
    >
      <MoonHeading
        moonAge={moonAge}
        label={t('common.appName')}
        title={t('appLock.locked')}
        message={unlocking.errorMessage ?? undefined}
      />
    </CenteredLayout>
  );
}
