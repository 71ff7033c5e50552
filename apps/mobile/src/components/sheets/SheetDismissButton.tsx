import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { useCloseSheet } from './Sheet';

export function SheetDismissButton({ label }: Readonly<{ label?: string }>): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  return <Button variant="plain" label={label ?? t('common.cancel')} onPress={closeSheet} />;
}
