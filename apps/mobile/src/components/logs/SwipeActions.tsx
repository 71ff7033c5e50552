import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { colors, type ColorName } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

type Props = Readonly<{
  /** A new value closes the row, since a list reuses it for other items. */
  itemKey: string;
  actions: readonly Readonly<{
    icon: IconName;
    label: string;
    color: ColorName;
    onPress: () => void;
  }>[];
  children: ReactNode;
}>;

/** Screen readers skip these shortcuts, so each action needs a visible button too. */
export function SwipeActions({ itemKey, actions, children }: Props): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => swipeableRef.current?.reset(), [itemKey]);

  function renderActions(): ReactElement {
    return (
      <View aria-hidden style={styles.actions}>
        {actions.map(({ icon, label, color, onPress }) => (
          <Touchable
            key={icon}
            style={styles.action}
            onPress={() => {
              swipeableRef.current?.close();
              onPress();
            }}
          >
            <Icon name={icon} color={color} size={22} />
            <AppText variant="caption" color={color} maxFontSizeMultiplier={1.2}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <Swipeable ref={swipeableRef} overshootRight={false} renderRightActions={renderActions}>
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.small, paddingLeft: spacing.small },
  action: {
    width: 76,
    alignItems: 'center',
    gap: spacing.tiny,
    borderRadius: radii.card,
    backgroundColor: colors.inputSurface,
  },
});
