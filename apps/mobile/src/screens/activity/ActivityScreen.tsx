import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Notification } from '../../api/generatedApi';
import { useNotifications } from '../../application/notifications';
import { useCurrentTime } from '../../application/useCurrentTime';
import { PagedList } from '../../components/lists/PagedList';
import { StatusMessage } from '../../components/lists/StatusMessage';
import { NotificationCard } from '../../components/NotificationCard';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import type { StackScreenProps } from '../../navigation/routes';

export function ActivityScreen({ navigation }: StackScreenProps<'Activity'>): ReactElement {
  const { t } = useTranslation();
  const notifications = useNotifications(useIsFocused());
  const currentTime = useCurrentTime();

  function openNotification({ logId }: Notification): void {
    if (logId) {
      navigation.navigate('LogDetail', { logId });
    } else {
      navigation.navigate('Friends');
    }
  }

  return (
    <Screen>
      <TitleBar title={t('activity.title')} onBack={navigation.goBack} />
      <PagedList
        testID="notification-list"
        list={notifications}
        renderItem={(notification) => (
          <NotificationCard
            notification={notification}
            currentTime={currentTime}
            onPress={() => openNotification(notification)}
          />
        )}
        getItemKey={(notification) => notification.id}
        emptyState={
          <StatusMessage
            icon="bell-outline"
            title={t('activity.empty')}
            message={t('activity.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
