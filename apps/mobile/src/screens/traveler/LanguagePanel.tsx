import { LANGUAGES, type Language } from '@moonline/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { setLanguage, useLanguage } from '../../application/language';
import { useRuntime } from '../../application/runtimeContext';
import { ErrorMessage } from '../../components/ErrorMessage';
import { RadioGroup } from '../../components/RadioGroup';
import { useCloseSheet } from '../../components/sheets/Sheet';
import { SheetContent } from '../../components/sheets/SheetContent';
import { SheetDismissButton } from '../../components/sheets/SheetDismissButton';
import { SheetHeading } from '../../components/sheets/SheetHeading';
import { useAction } from '../../components/useAction';

export function LanguagePanel(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const closeSheet = useCloseSheet();
  const currentLanguage = useLanguage();
  const selection = useAction(async (language: Language) => {
    await setLanguage(runtime, language);
    closeSheet();
  });
  return (
    <SheetContent footer={<SheetDismissButton />}>
      <SheetHeading title={t('traveler.language')} />
      <RadioGroup
        label={t('traveler.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }))}
        value={currentLanguage}
        onChange={selection.run}
      />
      {selection.errorMessage && <ErrorMessage message={selection.errorMessage} />}
    </SheetContent>
  );
}
