import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { METRICS } from '@/src/theme/theme';
import { themedStyles } from '@/src/theme/useTheme';
import { Words } from './Words';

interface Props {
  text: string;
  /** A thin bar from edge to edge, for the editor. */
  bar?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ text, bar, style }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role="alert" aria-live="polite" style={[bar ? styles.bar : styles.card, style]}>
      <Words variant={bar ? 'caption' : 'detail'} compact={bar}>
        {text}
      </Words>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { paddingVertical: 5, paddingHorizontal: METRICS.editorGutter, backgroundColor: colors.notice },
  card: { padding: 12, borderRadius: METRICS.radius, backgroundColor: colors.notice },
}));
