import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isDraftValid } from '../../application/draft';
import { TitleBarButton } from '../../components/TitleBarButton';

type Props = Readonly<{ isBusy: boolean; isDisabled: boolean; onPress: () => void }>;

export function PostButton({ isBusy, isDisabled, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const isValid = useWatch({ compute: isDraftValid });
  return (
    <TitleBarButton
      label={t('write.post')}
      isDisabled={isDisabled || !isValid}
      isBusy={isBusy}
      onPress={onPress}
    />
  );
}
