import { spacing } from '@tsumoru/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useAppState, useAppStore } from '../../store/StoreContext';
import { Banner, createThemedStyles } from '../../ui';

/** Shows a banner above every screen for as long as a change has not reached storage. */
export function WriteFailureFrame({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const store = useAppStore();
  const insets = useSafeAreaInsets();
  const hasWriteFailed = useAppState((state) => state.hasWriteFailed);

  return (
    <View style={styles.frame}>
      {hasWriteFailed && (
        <View style={[styles.banner, { marginTop: insets.top }]}>
          <Banner
            tone="error"
            title={t('recovery.writeFailed.title')}
            message={t('recovery.writeFailed.message')}
            action={{ label: t('common.tryAgain'), onPress: () => void store.flush() }}
          />
        </View>
      )}
      <SafeAreaInsetsContext value={hasWriteFailed ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.page },
  banner: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
