import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { METRICS } from '@/src/theme/theme';
import { themedStyles } from '@/src/theme/useTheme';
import { RoundButton } from './Buttons';
import { Words } from './Words';

/** Also works for a screen that the browser loaded directly, with nothing behind it. */
export function BackButton({ to }: { to: '/' | '/editor' }): ReactNode {
  return <RoundButton icon="back" label="Back" onPress={() => router.dismissTo(to)} />;
}

interface Props {
  title: string;
  left: ReactNode;
  right?: ReactNode;
  grouped?: boolean;
  children: ReactNode;
}

/** Round buttons over a scrolling column with a large title. */
export function Page({ title, left, right, grouped, children }: Props): ReactNode {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + 24;
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={[styles.page, grouped && styles.grouped]}>
      <View style={[styles.column, styles.bar]}>
        {left}
        <View style={styles.buttons}>{right}</View>
      </View>
      <ScrollView contentContainerStyle={[styles.column, styles.content, { paddingBottom }]}>
        <Words variant="title" role="heading">
          {title}
        </Words>
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  grouped: { backgroundColor: colors.groupedPage },
  column: {
    width: '100%',
    maxWidth: METRICS.columnWidth,
    alignSelf: 'center',
    paddingHorizontal: METRICS.listGutter,
  },
  bar: { flexDirection: 'row', justifyContent: 'space-between', paddingVertical: 8 },
  buttons: { flexDirection: 'row', gap: 12 },
  content: { flexGrow: 1 },
}));
