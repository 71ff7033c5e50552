import type { TFunction } from 'i18next';

import { Confirmation } from '../../components/sheets/Confirmation';
import type { MenuItem } from '../../components/sheets/MenuSheet';

type DeleteOptions = Readonly<{
  /** Names both the item and its confirm button. The default is "Delete". */
  label?: string;
  title: string;
  message: string;
  onConfirm: () => Promise<void>;
  onConfirmed?: () => void;
}>;

export function createDeleteMenuItem(
  t: TFunction,
  { label = t('common.delete'), ...confirmationProps }: DeleteOptions,
): MenuItem {
  return {
    key: 'delete',
    icon: 'trash-can-outline',
    label,
    isDestructive: true,
    content: <Confirmation isDestructive confirmLabel={label} {...confirmationProps} />,
  };
}
