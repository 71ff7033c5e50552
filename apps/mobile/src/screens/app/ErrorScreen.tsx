import { getPhaseCenterAge } from '@moonline/domain';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CenteredLayout } from '../../components/CenteredLayout';
import { MoonHeading } from '../../components/MoonHeading';

const MOON_AGE = getPhaseCenterAge('waning_crescent');

export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <CenteredLayout actions={<Button label={t('crash.restart')} onPress={resetErrorBoundary} />}>
      <MoonHeading moonAge={MOON_AGE} title={t('crash.title')} message={t('crash.message')} />
    </CenteredLayout>
  );
}
