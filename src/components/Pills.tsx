import type { ReactNode } from 'react';
import { View } from 'react-native';

import { METRICS } from '@/src/theme/theme';
import { themedStyles } from '@/src/theme/useTheme';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface Props<Value extends string> {
  /** Read before each pill's own label, as in "Show Original". */
  verb: string;
  labels: Partial<Record<Value, string>>;
  value: Value;
  onChange: (value: Value) => unknown;
  isDisabled?: (value: Value) => boolean;
  /** Shares out the whole width. */
  fill?: boolean;
}

export function Pills<Value extends string>({
  verb,
  labels,
  value,
  onChange,
  isDisabled,
  fill,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={verb} style={[styles.row, fill && styles.grow]}>
      {(Object.keys(labels) as Value[]).map((each) => (
        <Tappable
          key={each}
          role="radio"
          label={`${verb} ${labels[each]}`}
          aria-checked={each === value}
          disabled={isDisabled?.(each)}
          onPress={() => onChange(each)}
          style={[styles.target, fill && styles.grow]}
        >
          <View style={[styles.pill, each === value && styles.chosen]}>
            <Words variant="caption" color={each === value ? 'onFill' : 'text'} compact numberOfLines={1}>
              {labels[each]}
            </Words>
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 4, flexShrink: 1 },
  grow: { flexGrow: 1 },
  target: { alignItems: 'stretch', flexShrink: 1 },
  pill: {
    height: 32,
    paddingHorizontal: 10,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: METRICS.radius,
    backgroundColor: colors.field,
  },
  chosen: { backgroundColor: colors.accentFill },
}));
