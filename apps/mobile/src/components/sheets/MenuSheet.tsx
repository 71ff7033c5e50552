import { useState, type ReactElement, type ReactNode } from 'react';

import type { IconName } from '../Icon';
import { MenuRow } from '../MenuRow';
import { RowGroup } from '../RowGroup';
import { Sheet, useCloseSheet } from './Sheet';
import { SheetContent } from './SheetContent';
import { SheetDismissButton } from './SheetDismissButton';

/** An item either replaces the menu with its `content`, or closes the sheet and calls `onSelected`. */
export type MenuItem = Readonly<{
  key: string;
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  content?: ReactNode;
  onSelected?: () => void;
}>;

type Props = Readonly<{
  /** `false` stands for an item that does not apply. */
  items: readonly (MenuItem | false)[];
  initialItemKey?: string;
  header?: ReactNode;
  onClosed: () => void;
}>;

export function MenuSheet({ items, initialItemKey, header, onClosed }: Props): ReactElement {
  const [selectedKey, setSelectedKey] = useState(initialItemKey);
  const availableItems = items.filter((item) => item !== false);
  const selectedItem = availableItems.find((item) => item.key === selectedKey);
  return (
    <Sheet onClosed={onClosed}>
      {selectedItem?.content ?? (
        <SheetContent footer={<SheetDismissButton />}>
          {header}
          <RowGroup>
            {availableItems.map((item) => (
              <MenuItemRow
                key={item.key}
                item={item}
                onShowContent={() => setSelectedKey(item.key)}
              />
            ))}
          </RowGroup>
        </SheetContent>
      )}
    </Sheet>
  );
}

function MenuItemRow({
  item,
  onShowContent,
}: Readonly<{ item: MenuItem; onShowContent: () => void }>): ReactElement {
  const closeSheet = useCloseSheet();
  return (
    <MenuRow
      icon={item.icon}
      label={item.label}
      isDestructive={item.isDestructive}
      onPress={item.content ? onShowContent : () => closeSheet(item.onSelected)}
    />
  );
}
