import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useWork } from '@/src/hooks/useApp';
import type { Region } from '@/src/project/model';
import { METRICS } from '@/src/theme/theme';
import { Words } from '../Words';
import { RegionRow } from './RegionRow';

export function RegionList({ regions }: { regions: Region[] }): ReactNode {
  const list = useRef<ScrollView>(null);
  const selectedId = useWork((work) => work.selectedId);
  const [contentHeight, setContentHeight] = useState(0);
  // Rows are all one height.
  const selectedTop = (contentHeight * regions.findIndex(({ id }) => id === selectedId)) / regions.length;

  useEffect(() => {
    if (selectedTop >= 0) list.current?.scrollTo({ y: selectedTop });
  }, [selectedTop, selectedId]);

  return (
    <ScrollView ref={list} onContentSizeChange={(_, height) => setContentHeight(height)}>
      {regions.map((region) => (
        <RegionRow key={region.id} region={region} isSelected={region.id === selectedId} />
      ))}
      {regions.length === 0 && (
        <View style={styles.empty}>
          <Words variant="label">No regions</Words>
          <Words variant="caption" color="secondary">
            Drag a box around the tone, or tap Add to type one. Pinch to zoom, and double-tap to zoom out.
          </Words>
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  empty: { gap: 4, paddingHorizontal: METRICS.editorGutter, paddingVertical: 16 },
});
