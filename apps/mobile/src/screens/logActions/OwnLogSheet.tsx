import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Log } from '../../api/generatedApi';
import { deleteLog } from '../../application/logs';
import { useRuntime } from '../../application/runtimeContext';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { showToast } from '../../components/toast';
import type { StackScreenProps } from '../../navigation/routes';
import { createDeleteMenuItem } from './createDeleteMenuItem';
import { VisibilityForm } from './VisibilityForm';

export type OwnLogAction = 'visibility' | 'delete';

type Props = Readonly<{
  log: Log;
  initialAction?: OwnLogAction;
  onDeleted?: () => void;
  onClosed: () => void;
}>;

export function OwnLogSheet({ log, initialAction, onDeleted, onClosed }: Props): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation<StackScreenProps<'Tabs'>['navigation']>();

  function handleDeleted(): void {
    showToast(t('logActions.deleted'));
    onDeleted?.();
  }

  return (
    <MenuSheet
      initialItemKey={initialAction}
      onClosed={onClosed}
      items={[
        log.isTextEditable && {
          key: 'edit',
          icon: 'pencil-outline',
          label: t('edit.title'),
          onSelected: () =>
            navigation.navigate('EditLog', {
              logId: log.id,
              text: log.text,
              visibility: log.visibility,
            }),
        },
        {
          key: 'visibility',
          icon: 'eye-outline',
          label: t('logActions.changeVisibility'),
          content: <VisibilityForm log={log} />,
        },
        createDeleteMenuItem(t, {
          title: t('logActions.deleteTitle'),
          message: t('logActions.deleteMessage'),
          onConfirm: () => deleteLog(runtime, log.id),
          onConfirmed: handleDeleted,
        }),
      ]}
    />
  );
}
