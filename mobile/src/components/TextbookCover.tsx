import { applyOpacity } from '@tsumoru/theme';
import BookOpen from 'lucide-react-native/icons/book-open';
import { StyleSheet, View } from 'react-native';
import { useSubject } from './useSubjectLookup';

export function TextbookCover({ subjectId, height }: { subjectId: string; height: number }) {
  const { color } = useSubject(subjectId);
  const shape = { height, width: height * 0.76, borderRadius: height / 10 };
  return (
    <View style={[styles.cover, shape, { backgroundColor: applyOpacity(color, 0.14) }]}>
      <View style={[styles.spine, { backgroundColor: color }]} />
      <BookOpen size={height * 0.36} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', paddingLeft: 4, overflow: 'hidden' },
  spine: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
});
