import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DialogOf } from '@/src/actions/state';
import { TextButton } from '../Buttons';
import { Words } from '../Words';

export function MessageDialog({ lines, note, choices, close }: DialogOf<'message'>): ReactNode {
  return (
    <>
      {lines.map((line) => (
        <Words key={line} testID="dialog-line" variant="detail" style={styles.centred}>
          {line}
        </Words>
      ))}
      {note !== undefined && (
        <Words variant="caption" color="secondary" style={styles.centred}>
          {note}
        </Words>
      )}
      <View style={styles.choices}>
        {choices.map((choice) => (
          <TextButton key={choice.label} {...choice} onPress={() => close(choice.label)} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ centred: { textAlign: 'center' }, choices: { gap: 8, marginTop: 4 } });
