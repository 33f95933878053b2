import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { METRICS } from '@/src/theme/theme';
import { themedStyles } from '@/src/theme/useTheme';
import { Words } from './Words';

/** A card of rows with hairlines between them, under a small heading. */
export function Group({ heading, children }: { heading: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <Words variant="caption" color="secondary" role="heading" style={styles.heading}>
        {heading}
      </Words>
      <View style={styles.card}>
        {Children.map(children, (row, index) => (
          <View style={[styles.row, index > 0 && styles.ruled]}>{row}</View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: {
    marginTop: 22,
    marginBottom: 8,
    marginHorizontal: METRICS.listGutter,
    textTransform: 'uppercase',
  },
  card: { borderRadius: METRICS.radius, backgroundColor: colors.card },
  row: { marginLeft: METRICS.listGutter, paddingRight: METRICS.listGutter },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
}));
