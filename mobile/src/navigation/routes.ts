import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Activity, Day, Test } from '@tsumoru/schema';

export type TabRoutes = {
  Home: undefined;
  Plan: undefined;
  Records: undefined;
  Analysis: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `nextActivity` starts once the current run has been logged or discarded. */
  Timer: { nextActivity?: Activity } | undefined;
  LogForm: { logId?: string; date?: Day; activity?: Activity; minutes?: number } | undefined;
  History: undefined;
  Textbooks: undefined;
  TextbookDetail: { textbookId: string };
  TextbookForm: { textbookId?: string; subjectId?: string } | undefined;
  PlanForm: { itemId?: string; date?: Day } | undefined;
  Goals: undefined;
  GoalForm: { goalId?: string; textbookId?: string } | undefined;
  TestDetail: { testId: string };
  TestForm: { testId?: string; type?: Test['type'] } | undefined;
  Settings: undefined;
  Subjects: undefined;
  SubjectForm: { subjectId?: string } | undefined;
  PomodoroDefaults: undefined;
  SignIn: undefined;
  DeleteAccount: undefined;
  Legal: { page: 'terms' | 'privacy' };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends StackRoutes {}
  }
}
