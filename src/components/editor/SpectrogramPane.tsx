import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { currentRender } from '@/src/actions/state';
import { useWork } from '@/src/hooks/useApp';
import type { FrequencyScale, Size } from '@/src/plot/axes';
import type { Project } from '@/src/project/model';
import { boundsOf } from '@/src/project/regions';
import { SIGNAL_LABELS } from '@/src/project/wording';
import { METRICS } from '@/src/theme/theme';
import { themedStyles } from '@/src/theme/useTheme';
import { Pills } from '../Pills';
import { Progress } from '../Progress';
import { Words } from '../Words';
import { PlotCanvas } from './PlotCanvas';

const VIEW_LABELS = { original: SIGNAL_LABELS.original, processed: SIGNAL_LABELS.processed };
const SCALE_LABELS = { log: 'Log', linear: 'Linear' };

function Analysing(): ReactNode {
  const styles = useStyles();
  const percent = useWork(({ job, spectrogram }) => (spectrogram ? undefined : job?.percent));
  if (percent === undefined) return null;
  return (
    <View style={styles.overlay}>
      <View style={styles.badge}>
        <Progress label="Analysing" percent={percent} />
      </View>
    </View>
  );
}

export function SpectrogramPane({ project }: { project: Project }): ReactNode {
  const styles = useStyles();
  const { frames, sampleRate, channels, regions } = project;
  const [size, setSize] = useState<Size | null>(null);
  const [scale, setScale] = useState<FrequencyScale>('log');
  const axes = useMemo(() => ({ ...boundsOf({ frames, sampleRate }), scale }), [frames, sampleRate, scale]);
  const original = useWork((work) => work.spectrogram);
  const processed = useWork((work) => currentRender(work)?.spectrogram);
  // The choice of Original holds for one render, so each new render is shown as it arrives.
  const [passedOver, setPassedOver] = useState<typeof processed>(undefined);
  const shown = processed && processed !== passedOver ? processed : original;

  return (
    <>
      <View
        style={styles.canvas}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setSize({ width: layout.width, height: layout.height })
        }
      >
        {size && <PlotCanvas size={size} axes={axes} spectrogram={shown} regions={regions} />}
        <Analysing />
      </View>
      {channels > 1 && (
        <Words variant="tool" color="secondary" compact style={styles.caption}>
          Showing channel 1; both channels are processed
        </Words>
      )}
      <View style={styles.controls}>
        <Pills
          verb="Show"
          labels={VIEW_LABELS}
          value={shown === original ? 'original' : 'processed'}
          isDisabled={(view) => view === 'processed' && !processed}
          onChange={(view) => setPassedOver(view === 'original' ? processed : undefined)}
        />
        <Pills verb="Frequency scale" labels={SCALE_LABELS} value={scale} onChange={setScale} />
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  canvas: { flex: 1, overflow: 'hidden' },
  overlay: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  badge: { borderRadius: METRICS.radius, backgroundColor: colors.card },
  caption: { textAlign: 'center' },
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: METRICS.editorGutter,
  },
}));
