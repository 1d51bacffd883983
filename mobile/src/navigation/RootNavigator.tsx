import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { isOnboarded } from '@tsumoru/domain/data';
import { useMemo } from 'react';
import { DeleteAccountScreen } from '../features/account/DeleteAccountScreen';
import { SignInScreen } from '../features/account/SignInScreen';
import { GoalFormScreen } from '../features/goals/GoalFormScreen';
import { GoalsScreen } from '../features/goals/GoalsScreen';
import { HistoryScreen } from '../features/history/HistoryScreen';
import { LegalScreen } from '../features/legal/LegalScreen';
import { LogFormScreen } from '../features/logs/LogFormScreen';
import { OnboardingScreen } from '../features/onboarding/OnboardingScreen';
import { PlanFormScreen } from '../features/plan/PlanFormScreen';
import { Paywall } from '../features/plus/Paywall';
import { TestDetailScreen } from '../features/records/TestDetailScreen';
import { TestFormScreen } from '../features/records/TestFormScreen';
import { CrashBoundary } from '../features/recovery/CrashBoundary';
import { WriteFailureFrame } from '../features/recovery/WriteFailureFrame';
import { PomodoroDefaultsScreen } from '../features/settings/PomodoroDefaultsScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { SubjectFormScreen } from '../features/subjects/SubjectFormScreen';
import { SubjectsScreen } from '../features/subjects/SubjectsScreen';
import { TextbookDetailScreen } from '../features/textbooks/TextbookDetailScreen';
import { TextbookFormScreen } from '../features/textbooks/TextbookFormScreen';
import { TextbooksScreen } from '../features/textbooks/TextbooksScreen';
import { TimerScreen } from '../features/timer/TimerScreen';
import { useAppState } from '../store/StoreContext';
import { SheetUnderlay, useColors } from '../ui';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

function StackNavigator() {
  const hasProfile = useAppState(isOnboarded);
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ navigation, children }) => (
        <CrashBoundary onRecover={() => navigation.canGoBack() && navigation.goBack()}>
          {children}
        </CrashBoundary>
      )}
    >
      {hasProfile ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="Textbooks" component={TextbooksScreen} />
          <Stack.Screen name="TextbookDetail" component={TextbookDetailScreen} />
          <Stack.Screen name="Goals" component={GoalsScreen} />
          <Stack.Screen name="TestDetail" component={TestDetailScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Subjects" component={SubjectsScreen} />
          {/* Not native modals: on iOS those would cover toasts, dialogs and sheets. */}
          <Stack.Group screenOptions={{ animation: 'slide_from_bottom', animationDuration: 250 }}>
            <Stack.Screen name="Timer" component={TimerScreen} />
            <Stack.Screen name="LogForm" component={LogFormScreen} />
            <Stack.Screen name="TextbookForm" component={TextbookFormScreen} />
            <Stack.Screen name="PlanForm" component={PlanFormScreen} />
            <Stack.Screen name="GoalForm" component={GoalFormScreen} />
            <Stack.Screen name="TestForm" component={TestFormScreen} />
            <Stack.Screen name="SubjectForm" component={SubjectFormScreen} />
            <Stack.Screen name="PomodoroDefaults" component={PomodoroDefaultsScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {/* The key closes these screens when a restore or a wipe switches the branch above. */}
      <Stack.Group navigationKey={String(hasProfile)}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

export function RootNavigator() {
  const colors = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }),
    [colors],
  );
  return (
    <NavigationContainer theme={theme}>
      <BottomSheetModalProvider>
        <SheetUnderlay>
          <WriteFailureFrame>
            <StackNavigator />
          </WriteFailureFrame>
        </SheetUnderlay>
        <Paywall />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
