import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Button } from '../Button';
import { ErrorMessage } from '../ErrorMessage';
import { useAction } from '../useAction';
import { useCloseSheet } from './Sheet';
import { SheetContent } from './SheetContent';
import { SheetDismissButton } from './SheetDismissButton';
import { SheetHeading } from './SheetHeading';

type Props<Result> = Readonly<{
  /** Rendered above the title. */
  header?: ReactNode;
  title: string;
  message?: string;
  confirmLabel: string;
  dismissLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** A rejection is shown in the sheet, which stays open. */
  onConfirm: () => Promise<Result>;
  /** Called after the sheet has closed. */
  onConfirmed?: (result: Result) => void;
  children?: ReactNode;
}>;

/** Sheet content that asks before it runs one action. */
export function Confirmation<Result>({
  header,
  title,
  message,
  confirmLabel,
  dismissLabel,
  isDestructive = false,
  isConfirmDisabled = false,
  onConfirm,
  onConfirmed,
  children,
}: Props<Result>): ReactElement {
  const closeSheet = useCloseSheet();
  const confirmation = useAction(async () => {
    const result = await onConfirm();
    closeSheet(() => onConfirmed?.(result));
  });
  return (
    <SheetContent
      footer={
        <>
          {confirmation.errorMessage && (
            <View style={styles.error}>
              <ErrorMessage message={confirmation.errorMessage} />
            </View>
          )}
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            isDisabled={isConfirmDisabled}
            isBusy={confirmation.isBusy}
            onPress={confirmation.run}
          />
          <SheetDismissButton label={dismissLabel} />
        </>
      }
    >
      {header}
      <SheetHeading title={title} message={message} />
      {children}
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  error: { alignItems: 'center', paddingBottom: spacing.small },
});
