import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { spacing } from '@tsumoru/theme';
import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, ScrollView, View, type FlatListProps, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from './theme';
import { useHideEarlierToasts } from './toastStore';

/** Keeps a focused field and its error message above the pinned footer. */
const FOCUSED_FIELD_OFFSET = 130;

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

function ScreenFrame({ header, children }: ScreenProps) {
  return (
    <View style={[useStyles().frame, { paddingTop: useSafeAreaInsets().top }]}>
      {header}
      {children}
    </View>
  );
}

function ScreenFooter({ children }: { children: ReactNode }) {
  useHideEarlierToasts();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return <View style={[useStyles().footer, { paddingBottom }]}>{children}</View>;
}

/** Padding that lets scrolling content clear the floating tab bar or the home indicator. */
function useBottomPadding() {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  return { paddingBottom: (tabBarHeight ?? insets.bottom) + spacing.lg };
}

type ScrollProps = ScrollViewProps & { ref?: Ref<ScrollView> };

export function Screen({ header, footer, ...scrollProps }: ScreenProps & ScrollProps) {
  const styles = useStyles();
  const bottomPadding = useBottomPadding();
  return (
    <ScreenFrame header={header}>
      <ScrollView
        contentContainerStyle={[styles.content, !footer && bottomPadding]}
        {...scrollProps}
      />
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </ScreenFrame>
  );
}

/** Scrolls the focused field into view and pins `footer` above the keyboard. */
export function KeyboardScreen({ header, footer, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame header={header}>
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </ScreenFrame>
  );
}

interface ListScreenProps<Item> extends Omit<FlatListProps<Item>, 'ListHeaderComponent'> {
  header: ReactNode;
  /** Scrolls with the list, above its first item. */
  intro?: ReactElement;
}

/** A screen around a virtualized list. Items provide their own vertical spacing. */
export function ListScreen<Item>({ header, intro, ...listProps }: ListScreenProps<Item>) {
  const styles = useStyles();
  return (
    <ScreenFrame header={header}>
      <FlatList
        initialNumToRender={8}
        windowSize={5}
        // Android would otherwise detach a focused text field in `intro` while the list changes.
        removeClippedSubviews={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.listContent, useBottomPadding()]}
        ListHeaderComponent={intro}
        ListHeaderComponentStyle={styles.listIntro}
        {...listProps}
      />
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  listContent: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  listIntro: { gap: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    backgroundColor: colors.page,
  },
}));
