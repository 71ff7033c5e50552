import { countCharacters } from '@moonline/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';

type Props = Readonly<{ text: string; limit: number }>;

export function CharacterCounter({ text, limit }: Props): ReactElement {
  const { t } = useTranslation();
  const length = countCharacters(text);
  return (
    <AppText
      variant="code"
      color={length > limit ? 'danger' : 'textSecondary'}
      aria-label={t('common.characterCount', { length, limit })}
    >
      {length}/{limit}
    </AppText>
  );
}
