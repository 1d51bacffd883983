import { radii, spacing } from '@tsumoru/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { createThemedStyles } from './theme';

const FIELD_HEIGHT = 48;

export interface FieldProps {
  label?: string;
  error?: string;
  /** Does not block saving. Hidden while there is an error. */
  warning?: string;
  hint?: string;
}

export function Field({
  label,
  error,
  warning,
  hint,
  children,
}: FieldProps & { children?: ReactNode }) {
  const styles = useFieldStyles();
  const problem = error ?? warning;
  return (
    <View style={styles.field}>
      {label !== undefined && <Text variant="label">{label}</Text>}
      {children}
      {problem !== undefined && (
        <Text role="alert" variant="caption" tone={error ? 'error' : 'warning'}>
          {problem}
        </Text>
      )}
      {problem === undefined && hint !== undefined && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

export const useFieldStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  frame: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: FIELD_HEIGHT,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  focusedFrame: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  invalidFrame: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  content: { flex: 1, minWidth: 0, minHeight: FIELD_HEIGHT - 2, paddingHorizontal: spacing.md },
}));
