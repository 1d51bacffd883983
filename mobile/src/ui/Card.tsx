import { radii, spacing } from '@tsumoru/theme';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.surface, styles.padded, style]} {...props} />;
}

export function CardButton({ style, ...props }: TouchableProps) {
  const styles = useStyles();
  return <Touchable style={[styles.surface, styles.padded, style]} {...props} />;
}

/** A card whose children are rows with dividers between them. */
export function ListCard({ children, style, ...props }: ViewProps) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.list, style]} {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View style={styles.divider} />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

interface ListCardItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a `ListCard`, for virtualized lists that render each row separately. */
export function ListCardItem({ isFirst, isLast, children }: ListCardItemProps) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.line,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  list: { paddingHorizontal: spacing.lg },
  divider: { height: 1, backgroundColor: colors.line },
  item: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastItem: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
