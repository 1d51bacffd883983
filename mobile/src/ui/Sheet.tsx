import { BottomSheetModal, BottomSheetScrollView, useBottomSheet } from '@gorhom/bottom-sheet';
import { radii, spacing } from '@tsumoru/theme';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useTranslation } from '../i18n/TranslationProvider';
import { createThemedStyles } from './theme';
import { useBackHandler } from './useBackHandler';

// The library's own backdrop, background and handle carry English-only accessibility labels.
function SheetBackdrop() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { animatedIndex, close } = useBottomSheet();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        role="button"
        aria-label={t('common.dismiss')}
        onPress={() => close()}
        style={styles.backdrop}
      />
    </Animated.View>
  );
}

function SheetBackground({ style }: Pick<ViewProps, 'style'>) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useOpenSheetCount = create(() => 0);

/** Hides `children` from screen readers while a sheet covers them. */
export function SheetUnderlay({ children }: { children: ReactNode }) {
  return (
    <View aria-hidden={useOpenSheetCount() > 0} collapsable={false} style={useStyles().underlay}>
      {children}
    </View>
  );
}

interface SheetProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open while mounted. */
export function Sheet({ label, onClose, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);
  useBackHandler(onClose);

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top + spacing.xl}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={onClose}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  underlay: { flex: 1 },
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.line,
  },
  content: { gap: spacing.md, paddingHorizontal: 20 },
}));
