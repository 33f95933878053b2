import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { deleteRegion, editTypedRegion, setRegionDepth, toggleRegion } from '@/src/actions/edit';
import { useApp } from '@/src/hooks/useApp';
import type { Region } from '@/src/project/model';
import { hzRangeText, timeRangeText } from '@/src/project/wording';
import { METRICS } from '@/src/theme/theme';
import { themedStyles, usePalette } from '@/src/theme/useTheme';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Words } from '../Words';
import { DepthSlider } from './DepthSlider';

/** The browser's switch has a colour of its own for the thumb when on, which phones' types do not know. */
const whiteThumb = (color: string): object => ({ thumbColor: color, activeThumbColor: color });

export function RegionRow({ region, isSelected }: { region: Region; isSelected: boolean }): ReactNode {
  const app = useApp();
  const styles = useStyles();
  const colors = usePalette();
  const { id, name, enabled } = region;
  const ranges = `${timeRangeText(region)} · ${hzRangeText(region)}`;

  return (
    <View testID="region-row" style={[styles.row, isSelected && styles.selected]}>
      <View style={styles.line}>
        <Tappable
          label={`Edit ${name}, ${ranges}`}
          aria-selected={isSelected}
          onPress={() => editTypedRegion(app, region)}
          style={styles.summary}
        >
          <Words variant="label" color={enabled ? 'text' : 'secondary'} numberOfLines={1}>
            {name}
          </Words>
          <Words variant="caption" color="accent" numberOfLines={1} adjustsFontSizeToFit>
            {ranges}
          </Words>
        </Tappable>
        <Tappable
          role="switch"
          label={`Enable ${name}`}
          aria-checked={enabled}
          onPress={() => toggleRegion(app, id)}
        >
          <View aria-hidden style={styles.inert}>
            <Switch
              value={enabled}
              trackColor={{ true: colors.accentFill, false: colors.hairline }}
              {...whiteThumb(colors.onFill)}
            />
          </View>
        </Tappable>
      </View>
      <View style={styles.line}>
        <DepthSlider
          label={`Depth of ${name}`}
          depthDb={region.attenuationDb}
          onCommit={(depthDb) => void setRegionDepth(app, id, depthDb)}
        />
        <Tappable label={`Delete ${name}`} onPress={() => deleteRegion(app, id)}>
          <Icon name="delete" color="danger" />
        </Tappable>
      </View>
    </View>
  );
}

const MARK = 4;

const useStyles = themedStyles((colors) => ({
  row: {
    paddingTop: 4,
    paddingLeft: METRICS.editorGutter - MARK,
    paddingRight: METRICS.listGutter,
    borderLeftWidth: MARK,
    borderLeftColor: colors.page,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
  selected: { borderLeftColor: colors.selection, backgroundColor: colors.raised },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  summary: { flex: 1, alignItems: 'stretch', gap: 1 },
  inert: { pointerEvents: 'none' },
}));
