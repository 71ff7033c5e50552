import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EMPTY_DRAFT, getDraftContent } from '../../application/draft';
import { updateLog } from '../../application/logs';
import { useRuntime } from '../../application/runtimeContext';
import type { StackScreenProps } from '../../navigation/routes';
import { LogEditor } from './LogEditor';

export function EditLogScreen({ route }: StackScreenProps<'EditLog'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { logId, text, visibility } = route.params;
  return (
    <LogEditor
      initialDraft={{ ...EMPTY_DRAFT, text, visibility }}
      hint={t('edit.hint')}
      onSave={(draft) => updateLog(runtime, logId, { text: getDraftContent(draft).text })}
    />
  );
}
