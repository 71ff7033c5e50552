import { getLogTextLimit } from '@moonline/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { Draft } from '../../application/draft';
import { CharacterCounter } from '../../components/CharacterCounter';

export function DraftCounter(): ReactElement {
  const [text, visibility] = useWatch<Draft, ['text', 'visibility']>({
    name: ['text', 'visibility'],
  });
  return <CharacterCounter text={text} limit={getLogTextLimit(visibility)} />;
}
