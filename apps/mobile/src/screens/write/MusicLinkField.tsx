import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseDraft, type Draft } from '../../application/draft';
import { AppText } from '../../components/AppText';
import { ClearableField } from '../../components/ClearableField';
import { ErrorMessage } from '../../components/ErrorMessage';
import { IconLabel } from '../../components/IconLabel';

export function MusicLinkField({ onRemoved }: Readonly<{ onRemoved: () => void }>): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<Draft, 'musicUrl'>({ name: 'musicUrl' });
  const isValid = useWatch({
    compute: (draft: Draft) => parseDraft(draft).musicUrl?.isValid ?? null,
  });

  function removeLink(): void {
    field.onChange('');
    onRemoved();
  }

  return (
    <>
      <ClearableField
        label={t('music.linkLabel')}
        placeholder={t('music.placeholder')}
        clearLabel={t('music.remove')}
        keyboardType="url"
        returnKeyType="done"
        autoFocus={field.value === ''}
        value={field.value}
        isInvalid={isValid === false}
        onChangeText={field.onChange}
        onClear={removeLink}
      />
      {isValid && <IconLabel icon="check" color="accent" label={t('music.attached')} />}
      {isValid === false && (
        <>
          <ErrorMessage message={t('errors.music_link_invalid')} />
          <AppText variant="caption" color="textSecondary">
            {t('music.acceptedForms')}
          </AppText>
        </>
      )}
    </>
  );
}
