import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { TYPE, type Palette } from '@/src/theme/theme';
import { usePalette } from '@/src/theme/useTheme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: keyof Palette;
  /** For bars and tools, which must leave room for the canvas at the largest text sizes. */
  compact?: boolean;
}

/** All of the app's text. */
export function Words({ variant = 'body', color = 'text', compact, style, ...rest }: Props): ReactNode {
  const colors = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={compact ? 1.25 : undefined}
      style={[styles.text, TYPE[variant], { color: colors[color] }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ text: { fontVariant: ['tabular-nums'] } });
