import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { resendEditedEntry } from '../../application/outbox';
import { useRuntime } from '../../application/runtimeContext';
import type { StackScreenProps } from '../../navigation/routes';
import { LogEditor } from './LogEditor';

/** Edits a refused log in the outbox itself, so that a newer draft in Write stays untouched. */
export function EditUnsentLogScreen({ route }: StackScreenProps<'EditUnsentLog'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { entry } = route.params;
  const initialDraft = {
    text: entry.text,
    visibility: entry.visibility,
    photo: entry.photo,
    photoDescription: entry.photoDescription ?? '',
    musicUrl: entry.musicUrl ?? '',
  };
  return (
    <LogEditor
      initialDraft={initialDraft}
      hint={t('edit.unsentHint')}
      onSave={(draft) => resendEditedEntry(runtime, entry, draft)}
    />
  );
}
