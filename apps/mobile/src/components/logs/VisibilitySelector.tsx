import { VISIBILITIES, type Visibility } from '@moonline/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText';
import { SegmentedControl } from '../SegmentedControl';
import { VISIBILITY_ICONS } from './logStatus';

type Props = Readonly<{ value: Visibility; onChange: (value: Visibility) => void; hint?: string }>;

export function VisibilitySelector({ value, onChange, hint }: Props): ReactElement {
  const { t } = useTranslation();
  const segments = VISIBILITIES.map((visibility) => ({
    value: visibility,
    label: t(`visibility.${visibility}`),
    icon: VISIBILITY_ICONS[visibility],
  }));
  return (
    <>
      <SegmentedControl
        label={t('visibility.label')}
        segmentRole="radio"
        segments={segments}
        value={value}
        onChange={onChange}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        {hint ?? t(`visibility.hints.${value}`)}
      </AppText>
    </>
  );
}
