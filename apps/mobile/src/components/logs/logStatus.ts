import type { Visibility } from '@moonline/domain';
import type { TFunction } from 'i18next';

import type { Log } from '../../api/generatedApi';
import type { IconName } from '../Icon';
import type { IconLabelProps } from '../IconLabel';

export type LogStatus = IconLabelProps & Readonly<{ spokenLabel?: string }>;

export const VISIBILITY_ICONS: Record<Visibility, IconName> = {
  private: 'lock-outline',
  friends: 'account-multiple-outline',
  public: 'earth',
};

/** Returns the one marker that says who can read `log`, or who first did. */
export function getLogStatus(t: TFunction, log: Log): LogStatus {
  if (log.state === 'hidden') {
    return { icon: 'eye-off-outline', label: t('log.hidden'), color: 'danger' };
  }
  if (log.state === 'veiled') {
    return { icon: VISIBILITY_ICONS.public, label: t('log.veiled') };
  }
  const code = log.firstObserverCode;
  if (log.visibility === 'public' && code) {
    return {
      icon: 'telescope',
      label: code,
      spokenLabel: t('log.firstObserver', { code }),
      color: 'accent',
      variant: 'code',
    };
  }
  return { icon: VISIBILITY_ICONS[log.visibility], label: t(`visibility.${log.visibility}`) };
}
