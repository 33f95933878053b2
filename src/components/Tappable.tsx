import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { METRICS } from '@/src/theme/theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  label: string;
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a label, a role, a whole touch target, and a pressed and a disabled look. */
export function Tappable({ label, onPress, disabled, style, ...rest }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: METRICS.target,
    minHeight: METRICS.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
