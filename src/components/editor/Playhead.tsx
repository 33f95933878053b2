import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { positionSec } from '@/src/actions/playback';
import { useApp, useSelected } from '@/src/hooks/useApp';
import { xOfSeconds, type Axes, type Rect, type Viewport } from '@/src/plot/axes';
import { themedStyles } from '@/src/theme/useTheme';

const CAP = 8;

interface Props {
  axes: Axes;
  plot: Rect;
  viewport: SharedValue<Viewport>;
}

/** Runs on the UI thread from the moment that the sound starts, since the player reports only twice a second. */
export function Playhead({ axes, plot, viewport }: Props): ReactNode {
  const styles = useStyles();
  const sounding = useSelected(useApp().playback, (playback) => playback.sounding);
  const seconds = useSharedValue(0);
  const { durationSec } = axes;

  useEffect(() => {
    const now = positionSec(sounding);
    seconds.set(now);
    if (!sounding) return;
    const duration = 1000 * Math.max(0, durationSec - now);
    seconds.set(
      withTiming(durationSec, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
  }, [sounding, durationSec, seconds]);

  const moving = useAnimatedStyle(() => {
    const x = xOfSeconds(seconds.get(), { axes, plot, viewport: viewport.get() });
    return { opacity: x < plot.x ? 0 : 1, transform: [{ translateX: x - CAP / 2 }] };
  });

  if (!sounding) return null;
  return (
    <Animated.View
      testID="playhead"
      style={[styles.playhead, { top: plot.y - CAP / 2, height: plot.height + CAP }, moving]}
    >
      <View style={styles.cap} />
      <View style={styles.line} />
      <View style={styles.cap} />
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  playhead: { position: 'absolute', left: 0, width: CAP, alignItems: 'center', pointerEvents: 'none' },
  cap: { width: CAP, height: CAP, borderRadius: CAP / 2, backgroundColor: colors.accent },
  line: { flex: 1, width: 2, backgroundColor: colors.onFill },
}));
