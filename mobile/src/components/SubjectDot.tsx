import { radii } from '@tsumoru/theme';
import { StyleSheet, View } from 'react-native';

export function SubjectDot({ color }: { color: string }) {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 9, height: 9, borderRadius: radii.pill },
});
