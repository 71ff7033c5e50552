import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Friendship } from '../../api/generatedApi';
import { deleteFriendship } from '../../application/friendships';
import { useRuntime } from '../../application/runtimeContext';
import { AppText } from '../../components/AppText';
import { Confirmation } from '../../components/sheets/Confirmation';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { showToast } from '../../components/toast';
import { BlockConfirmation } from '../logActions/BlockConfirmation';

type Props = Readonly<{ friendship: Friendship; onClosed: () => void }>;

export function FriendshipSheet({
  friendship: { id, code, status },
  onClosed,
}: Props): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return (
    <MenuSheet
      onClosed={onClosed}
      header={
        <AppText variant="codeLarge" color="accent" isCentered>
          {code}
        </AppText>
      }
      items={[
        status === 'accepted' && {
          key: 'remove',
          icon: 'account-minus-outline',
          label: t('friends.remove'),
          content: (
            <Confirmation
              isDestructive
              title={t('friends.removeTitle', { code })}
              message={t('friends.removeMessage')}
              confirmLabel={t('friends.remove')}
              onConfirm={() => deleteFriendship(runtime, id)}
              onConfirmed={() => showToast(t('friends.removed'))}
            />
          ),
        },
        {
          key: 'block',
          icon: 'cancel',
          label: t('block.action'),
          isDestructive: true,
          content: <BlockConfirmation target={{ code }} />,
        },
      ]}
    />
  );
}
