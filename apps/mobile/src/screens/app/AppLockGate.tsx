import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsAppLocked, useIsContentConcealed } from '../../application/appLock';
import { SheetsHiddenContext } from '../../components/sheets/Sheet';
import { LockScreen } from './LockScreen';

/** Covers its children while the app is locked. They stay mounted, so nothing typed is lost. */
export function AppLockGate({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  const isLocked = useIsAppLocked();
  const isContentConcealed = useIsContentConcealed();
  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.content, isLocked && styles.locked]}
      >
        <SheetsHiddenContext value={isContentConcealed}>{children}</SheetsHiddenContext>
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  locked: { opacity: 0, pointerEvents: 'none' },
});
