import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** Buttons side by side; they stack when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => (
        <View style={styles.cell}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  cell: { flexGrow: 1, minWidth: '45%' },
});
