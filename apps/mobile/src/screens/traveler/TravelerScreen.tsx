import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsAppLockEnabled } from '../../application/appLock';
import { useIncomingRequestCount } from '../../application/friendships';
import { useLanguage } from '../../application/language';
import { useNotificationPermission } from '../../application/notifications';
import { useIsReplacingRecoveryCode } from '../../application/recoveryCode';
import { useRuntime } from '../../application/runtimeContext';
import { deleteAccount } from '../../application/signOut';
import { MenuRow } from '../../components/MenuRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Sheet } from '../../components/sheets/Sheet';
import { Surface } from '../../components/Surface';
import { TitleBar } from '../../components/TitleBar';
import { showToast } from '../../components/toast';
import { useToastAction } from '../../components/useAction';
import type { TabScreenProps } from '../../navigation/routes';
import { AppLockPanel } from './AppLockPanel';
import { DeleteAccountPanel } from './DeleteAccountPanel';
import { ExportPanel } from './ExportPanel';
import { IdentityCard } from './IdentityCard';
import { LanguagePanel } from './LanguagePanel';
import { NotificationsPanel } from './NotificationsPanel';
import { RecoveryCodePanel } from './RecoveryCodePanel';
import { SwitchAccountPanel } from './SwitchAccountPanel';

export function TravelerScreen({ navigation }: TabScreenProps<'Traveler'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const language = useLanguage();
  const requestCount = useIncomingRequestCount();
  const areNotificationsOn = useNotificationPermission() === 'granted';
  const isAppLockEnabled = useIsAppLockEnabled();
  const isReplacingCode = useIsReplacingRecoveryCode();
  const [sheetContent, setSheetContent] = useState<ReactNode>(null);
  const deletion = useToastAction(async () => {
    await deleteAccount(runtime);
    showToast(t('deleteAccount.done'));
  });

  function openNewRecoveryCode(): void {
    navigation.navigate('NewRecoveryCode');
  }

  /** An unfinished replacement leaves no valid code to show, so it must be finished first. */
  function showRecoveryPanel(panel: ReactNode): void {
    if (isReplacingCode) {
      openNewRecoveryCode();
    } else {
      setSheetContent(panel);
    }
  }

  return (
    <Screen hasBottomBar>
      <TitleBar title={t('traveler.title')} />
      <ScrollContent>
        <IdentityCard />
        <MenuGroup>
          <MenuRow
            hasChevron
            icon="account-multiple-outline"
            label={t('friends.title')}
            value={
              requestCount > 0 ? t('traveler.requestCount', { count: requestCount }) : undefined
            }
            valueColor="accent"
            onPress={() => navigation.navigate('Friends')}
          />
          <MenuRow
            hasChevron
            icon="cancel"
            label={t('blocked.title')}
            onPress={() => navigation.navigate('Blocked')}
          />
        </MenuGroup>
        <MenuGroup>
          <MenuRow
            hasChevron
            icon="translate"
            label={t('traveler.language')}
            value={t(`languages.${language}`)}
            onPress={() => setSheetContent(<LanguagePanel />)}
          />
          <MenuRow
            hasChevron
            icon="bell-outline"
            label={t('notifications.title')}
            value={areNotificationsOn ? t('common.on') : t('common.off')}
            onPress={() => setSheetContent(<NotificationsPanel />)}
          />
          <MenuRow
            hasChevron
            icon="lock-outline"
            label={t('appLock.title')}
            value={isAppLockEnabled ? t('common.on') : t('common.off')}
            onPress={() => setSheetContent(<AppLockPanel shouldEnable={!isAppLockEnabled} />)}
          />
        </MenuGroup>
        <MenuGroup>
          <MenuRow
            hasChevron
            icon="key-outline"
            label={t('recoveryCode.show')}
            value={isReplacingCode ? t('recoveryCode.unconfirmed') : undefined}
            valueColor="accent"
            onPress={() =>
              showRecoveryPanel(<RecoveryCodePanel onReplacementStarted={openNewRecoveryCode} />)
            }
          />
          <MenuRow
            hasChevron
            icon="tray-arrow-down"
            label={t('export.action')}
            onPress={() => setSheetContent(<ExportPanel />)}
          />
          <MenuRow
            hasChevron
            icon="information-outline"
            label={t('policies.title')}
            onPress={() => navigation.navigate('Policies')}
          />
        </MenuGroup>
        <MenuGroup>
          <MenuRow
            hasChevron
            icon="swap-horizontal"
            label={t('switchAccount.action')}
            onPress={() =>
              showRecoveryPanel(
                <SwitchAccountPanel onConfirmed={() => navigation.navigate('Recover')} />,
              )
            }
          />
          <MenuRow
            isDestructive
            icon="trash-can-outline"
            label={t('deleteAccount.action')}
            isBusy={deletion.isBusy}
            onPress={() =>
              setSheetContent(
                <DeleteAccountPanel
                  onConfirmed={deletion.run}
                  onExport={() => setSheetContent(<ExportPanel />)}
                />,
              )
            }
          />
        </MenuGroup>
      </ScrollContent>
      {sheetContent && <Sheet onClosed={() => setSheetContent(null)}>{sheetContent}</Sheet>}
    </Screen>
  );
}

function MenuGroup({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  return (
    <Surface style={styles.group}>
      <RowGroup>{children}</RowGroup>
    </Surface>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 0 },
});
