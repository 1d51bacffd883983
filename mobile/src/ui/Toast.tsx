import { radii, spacing } from '@tsumoru/theme';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useDeferredValue, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../services/ServicesContext';
import { Button } from './Button';
import { IconTile } from './Icon';
import { Column, Row } from './layout';
import { Logo } from './Logo';
import { MotionView, useMotionStyle } from './motion';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { hideToast, useToastList, type Toast } from './toastStore';

/** Clears the tab bar and a form's pinned footer. */
const BOTTOM_OFFSET = 100;

const TOAST_ICONS = {
  success: <IconTile icon={Check} size={36} tone="success" />,
  info: <IconTile icon={Info} size={36} />,
  error: <IconTile icon={TriangleAlert} size={36} tone="error" />,
  celebration: <Logo size={48} isAnimated />,
};

function ToastCard({ id, message, detail, kind = 'success', action }: Toast) {
  const styles = useStyles();
  const { playHaptic } = useServices();

  useEffect(() => {
    if (kind !== 'info') playHaptic(kind === 'error' ? 'error' : 'success');
  }, [kind, playHaptic]);

  function handleAction() {
    hideToast(id);
    action?.onPress();
  }

  return (
    <MotionView role="status" style={[styles.toast, useMotionStyle('rise')]}>
      <Row fill gap="md" style={styles.content}>
        {!action && TOAST_ICONS[kind]}
        <Column fill>
          <Text variant="bodyBold">{message}</Text>
          {detail !== undefined && (
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          )}
        </Column>
      </Row>
      {action && <Button kind="tinted" size="small" label={action.label} onPress={handleAction} />}
    </MotionView>
  );
}

export function ToastHost() {
  const styles = useStyles();
  // A toast must not delay the first frame of the change that it reports.
  const toasts = useDeferredValue(useToastList((state) => state.toasts));
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  return (
    <View style={[styles.host, { bottom }]}>
      {toasts.map((toast) => (
        <ToastCard key={toast.id} {...toast} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: `0 8px 28px -8px ${colors.scrim}`,
    pointerEvents: 'box-none',
  },
  content: { pointerEvents: 'none' },
}));
