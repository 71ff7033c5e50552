import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Friendship } from '../../api/generatedApi';
import { useFriendshipPolling, useFriendships } from '../../application/friendships';
import { combinePagedItems } from '../../application/usePagedItems';
import { PagedList } from '../../components/lists/PagedList';
import { StatusMessage } from '../../components/lists/StatusMessage';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { TitleBar } from '../../components/TitleBar';
import type { StackScreenProps } from '../../navigation/routes';
import { FriendRequestForm } from './FriendRequestForm';
import { FriendshipRow } from './FriendshipRow';
import { FriendshipSheet } from './FriendshipSheet';

/** A string is a section heading. */
type Row = Friendship | string;

function createSection(title: string, friendships: readonly Friendship[]): Row[] {
  return friendships.length > 0 ? [title, ...friendships] : [];
}

export function FriendsScreen({ navigation }: StackScreenProps<'Friends'>): ReactElement {
  const { t } = useTranslation();
  const pending = useFriendships('pending');
  const accepted = useFriendships('accepted');
  const [selectedFriendship, setSelectedFriendship] = useState<Friendship | null>(null);

  // The two lists refresh separately, so a request that was just accepted can be in both.
  const requests = pending.items.filter(
    ({ id }) => !accepted.items.some((friend) => friend.id === id),
  );
  const sentRequests = requests.filter(({ direction }) => direction === 'outgoing');
  useFriendshipPolling(sentRequests.length > 0);

  const rows = combinePagedItems(pending, accepted, [
    ...createSection(
      t('friends.requests'),
      requests.filter(({ direction }) => direction === 'incoming'),
    ),
    ...createSection(t('friends.title'), accepted.items),
    ...createSection(t('friends.sent'), sentRequests),
  ]);

  return (
    <Screen>
      <TitleBar title={t('friends.title')} onBack={navigation.goBack} />
      <PagedList
        testID="friendship-list"
        list={rows}
        renderItem={(row) =>
          typeof row === 'string' ? (
            <SectionHeading title={row} />
          ) : (
            <FriendshipRow
              key={row.id}
              friendship={row}
              onShowActions={() => setSelectedFriendship(row)}
            />
          )
        }
        getItemKey={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        header={<FriendRequestForm />}
        emptyState={
          <StatusMessage
            icon="account-multiple-outline"
            title={t('friends.empty')}
            message={t('friends.emptyHint')}
          />
        }
      />
      {selectedFriendship && (
        <FriendshipSheet
          friendship={selectedFriendship}
          onClosed={() => setSelectedFriendship(null)}
        />
      )}
    </Screen>
  );
}
