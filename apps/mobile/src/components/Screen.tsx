import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../theme/colors';
import { BackgroundGradient } from './artwork/BackgroundGradient';

const BottomInsetContext = createContext(0);

/** Content scrolls to the screen's edge, so its end needs this padding to clear the home indicator. */
export function useBottomInset(): number {
  return use(BottomInsetContext);
}

type Props = Readonly<{
  /** Set when a tab bar or another bar already keeps clear of the home indicator. */
  hasBottomBar?: boolean;
  children: ReactNode;
}>;

export function Screen({ hasBottomBar = false, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <BackgroundGradient />
      <BottomInsetContext value={hasBottomBar ? 0 : insets.bottom}>{children}</BottomInsetContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
});
