import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Friendship } from '../../api/generatedApi';
import {
  acceptFriendship,
  declineFriendship,
  deleteFriendship,
} from '../../application/friendships';
import { useRuntime } from '../../application/runtimeContext';
import { joinLabels } from '../../components/accessibility';
import { Button } from '../../components/Button';
import { CodeRow } from '../../components/CodeRow';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/toast';
import { useToastAction } from '../../components/useAction';
import { formatDate } from '../../i18n/dates';

type Props = Readonly<{ friendship: Friendship; onShowActions: () => void }>;

export function FriendshipRow({ friendship, onShowActions }: Props): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { id, code, direction, acceptedAt } = friendship;
  const accepting = useToastAction(async () => {
    await acceptFriendship(runtime, id);
    showToast(t('friends.accepted', { code }));
  });
  const declining = useToastAction(() => declineFriendship(runtime, id));
  const cancelling = useToastAction(() => deleteFriendship(runtime, id));
  const actionsButton = (
    <IconButton
      icon="dots-horizontal"
      label={t('friends.actions', { code })}
      onPress={onShowActions}
    />
  );

  if (acceptedAt) {
    return (
      <CodeRow
        code={code}
        caption={t('friends.since', {
          month: formatDate(t, new Date(acceptedAt), 'shortMonthYear'),
        })}
      >
        {actionsButton}
      </CodeRow>
    );
  }
  if (direction === 'outgoing') {
    return (
      <CodeRow code={code} caption={t('friends.waiting')}>
        <Button
          variant="plain"
          isCompact
          label={t('common.cancel')}
          accessibilityLabel={joinLabels(t('common.cancel'), code)}
          isBusy={cancelling.isBusy}
          onPress={cancelling.run}
        />
      </CodeRow>
    );
  }
  return (
    <CodeRow code={code}>
      <Button
        variant="secondary"
        isCompact
        label={t('friends.decline')}
        accessibilityLabel={joinLabels(t('friends.decline'), code)}
        isBusy={declining.isBusy}
        isDisabled={accepting.isBusy}
        onPress={declining.run}
      />
      <Button
        isCompact
        label={t('friends.accept')}
        accessibilityLabel={joinLabels(t('friends.accept'), code)}
        isBusy={accepting.isBusy}
        isDisabled={declining.isBusy}
        onPress={accepting.run}
      />
      {actionsButton}
    </CodeRow>
  );
}
