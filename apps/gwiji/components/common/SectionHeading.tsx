import { StyleSheet } from 'react-native';
import { ThemedText } from './ThemedText';

export function SectionHeading({ title }: { title: string }) {
  return (
    <ThemedText role="heading" variant="overline" color="textSecondary" style={styles.title}>
      {title}
    </ThemedText>
  );
}

const styles = StyleSheet.create({ title: { marginTop: 4 } });
