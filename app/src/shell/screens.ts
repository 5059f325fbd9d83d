import type { StaticScreenProps } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { CheckIn } from '../features/checkin/CheckIn';
import { Support } from '../features/support/Support';
import { Today } from '../features/today/Today';
import { SignInAgain } from '../features/welcome/SignInAgain';
import { SignInToDelete } from '../features/welcome/SignInToDelete';
import { Welcome } from '../features/welcome/Welcome';
import { deferred } from './deferred';
import type { RouteName, Routes } from './routes';

export type Screens = { [Name in RouteName]?: ComponentType<StaticScreenProps<Routes[Name]>> };

/** Screens that open with or without an account. */
const OPEN_TO_ALL: Screens = {
  // Never deferred: a crisis line must not wait for a download.
  Support,
  ResetPassword: deferred(async () => (await import('../features/welcome/ResetPassword')).ResetPassword),
  Upgrade: deferred(async () => (await import('../features/welcome/Upgrade')).Upgrade),
  Privacy: deferred(async () => (await import('../features/privacy/Privacy')).Privacy),
};

export const SIGNED_OUT_SCREENS: Screens = { Welcome, DeleteAccount: SignInToDelete, ...OPEN_TO_ALL };

export const SIGNED_IN_SCREENS: Screens = {
  Today,
  CheckIn,
  DueCheckIn: deferred(async () => (await import('../features/reminders/DueCheckIn')).DueCheckIn),
  Breakdown: deferred(async () => (await import('../features/today/Breakdown')).Breakdown),

  Trend: deferred(async () => (await import('../features/trend/Trend')).Trend),
  Day: deferred(async () => (await import('../features/trend/Day')).Day),
  Review: deferred(async () => (await import('../features/review/Review')).Review),
  Search: deferred(async () => (await import('../features/search/Search')).Search),

  Tags: deferred(async () => (await import('../features/tags/Tags')).Tags),
  Tag: deferred(async () => (await import('../features/tags/Tag')).Tag),
  Insights: deferred(async () => (await import('../features/insights/Insights')).Insights),
  NewExperiment: deferred(async () => (await import('../features/experiments/NewExperiment')).NewExperiment),
  Experiment: deferred(async () => (await import('../features/experiments/Experiment')).Experiment),
  Method: deferred(async () => (await import('../features/method/Method')).Method),

  Team: deferred(async () => (await import('../features/team/Team')).Team),
  TeamTrend: deferred(async () => (await import('../features/team/TeamTrend')).TeamTrend),
  TeamInvite: deferred(async () => (await import('../features/team/Invite')).Invite),
  TeamManage: deferred(async () => (await import('../features/team/Manage')).Manage),
  Organisation: deferred(async () => (await import('../features/organisation/Organisation')).Organisation),
  EmployerView: deferred(async () => (await import('../features/organisation/EmployerView')).EmployerView),

  Settings: deferred(async () => (await import('../features/settings/Settings')).Settings),
  DayStart: deferred(async () => (await import('../features/rota/DayStart')).DayStart),
  WorkAndLeave: deferred(async () => (await import('../features/rota/WorkAndLeave')).WorkAndLeave),
  Pattern: deferred(async () => (await import('../features/rota/Pattern')).Pattern),
  Reminders: deferred(async () => (await import('../features/reminders/Reminders')).Reminders),
  Health: deferred(async () => (await import('../features/health/Health')).Health),
  AppLock: deferred(async () => (await import('../features/lock/AppLock')).AppLock),
  Export: deferred(async () => (await import('../features/export/Export')).Export),
  Import: deferred(async () => (await import('../features/import/Import')).Import),
  Summary: deferred(async () => (await import('../features/summary/Summary')).Summary),

  SignInAgain,
  Account: deferred(async () => (await import('../features/account/Account')).Account),
  ChangePassword: deferred(async () => (await import('../features/account/ChangePassword')).ChangePassword),
  PasswordCheck: deferred(async () => (await import('../features/welcome/PasswordCheck')).PasswordCheck),
  RecoveryKey: deferred(async () => (await import('../features/account/RecoveryKey')).RecoveryKey),
  LockedJournal: deferred(async () => (await import('../features/account/LockedJournal')).LockedJournal),
  SyncStatus: deferred(async () => (await import('../features/account/SyncStatus')).SyncStatus),
  DeleteAccount: deferred(async () => (await import('../features/account/DeleteAccount')).DeleteAccount),
  ...OPEN_TO_ALL,
};

export const ONBOARDING_SCREENS: Screens = {
  Onboarding: deferred(async () => (await import('./FirstSteps')).FirstSteps),
  DayStart: SIGNED_IN_SCREENS.DayStart,
  WorkAndLeave: SIGNED_IN_SCREENS.WorkAndLeave,
  Pattern: SIGNED_IN_SCREENS.Pattern,
  Reminders: SIGNED_IN_SCREENS.Reminders,
  DeleteAccount: SIGNED_IN_SCREENS.DeleteAccount,
  SignInAgain,
  ...OPEN_TO_ALL,
};
