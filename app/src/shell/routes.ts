import type { Slot } from '@burnout/core/calendar';

/** Every screen and what it is opened with. */
export type Routes = {
  Welcome: undefined;
  Onboarding: undefined;
  ResetPassword: undefined;
  SignInAgain: undefined;
  Account: undefined;
  ChangePassword: undefined;
  PasswordCheck: undefined;
  RecoveryKey: undefined;
  LockedJournal: undefined;
  Upgrade: undefined;
  SyncStatus: undefined;
  DeleteAccount: undefined;

  Today: undefined;
  CheckIn: Slot;
  DueCheckIn: { at?: string } | undefined;
  Breakdown: { localDate: string };

  Trend: undefined;
  Day: { localDate: string };
  Review: { week?: string } | undefined;
  Search: undefined;

  Tags: undefined;
  Tag: { id: string };
  Insights: undefined;
  NewExperiment: { suggestion?: string; tag?: string; repeat?: string } | undefined;
  Experiment: { localDate: string };
  Support: undefined;
  Method: undefined;

  Team: undefined;
  TeamTrend: { id: string };
  TeamInvite: undefined;
  TeamManage: undefined;
  Organisation: undefined;
  EmployerView: undefined;

  Settings: undefined;
  DayStart: undefined;
  WorkAndLeave: undefined;
  Pattern: { from?: string } | undefined;
  Reminders: undefined;
  Health: undefined;
  AppLock: undefined;
  Privacy: undefined;
  Export: undefined;
  Import: undefined;
  Summary: undefined;
};

export type RouteName = keyof Routes;

/** Each screen's address in a browser, under /app/. */
export const PATHS: Record<RouteName, string> = {
  Welcome: 'welcome',
  Onboarding: 'onboarding',
  ResetPassword: 'reset-password',
  SignInAgain: 'sign-in',
  Account: 'account',
  ChangePassword: 'account/password',
  PasswordCheck: 'account/password-check',
  RecoveryKey: 'account/recovery-key',
  LockedJournal: 'account/locked-journal',
  Upgrade: 'upgrade',
  SyncStatus: 'sync',
  DeleteAccount: 'delete-account',

  Today: 'today',
  CheckIn: 'check-in/:localDate/:kind',
  DueCheckIn: 'check-in',
  Breakdown: 'breakdown/:localDate',

  Trend: 'trend',
  Day: 'day/:localDate',
  Review: 'review',
  Search: 'reflections',

  Tags: 'tags',
  Tag: 'tags/:id',
  Insights: 'insights',
  NewExperiment: 'new-experiment',
  Experiment: 'experiment/:localDate',
  Support: 'support',
  Method: 'method',

  Team: 'team',
  TeamTrend: 'teams/:id',
  TeamInvite: 'team/invite',
  TeamManage: 'team/manage',
  Organisation: 'organisation',
  EmployerView: 'what-my-employer-sees',

  Settings: 'settings',
  DayStart: 'settings/day-start',
  WorkAndLeave: 'work-and-leave',
  Pattern: 'work-and-leave/pattern',
  Reminders: 'settings/reminders',
  Health: 'settings/health',
  AppLock: 'settings/app-lock',
  Privacy: 'privacy',
  Export: 'export',
  Import: 'import',
  Summary: 'summary',
};

// Lets features navigate by name, with types, without importing the shell.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
