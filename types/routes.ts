import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PostInput } from '@/domain/challenge';
import type { Issue } from '@/domain/periodical';
import type { CheckupType } from '@/domain/questionnaire';
import type { PlanStepId } from '@/domain/safetyPlan';

type WithoutParams<Name extends string> = Record<Name, undefined>;

export type TabRoutes = WithoutParams<'Home' | 'Staff' | 'Diary' | 'Checkup' | 'Challenge' | 'More'>;

export type PublicRoutes = WithoutParams<'Help' | 'Breathing' | 'Disclaimer' | 'Privacy'> & {
  ForgotPassword: { email: string };
};

export type MemberRoutes = WithoutParams<
  | 'DiarySearch'
  | 'LookingBack'
  | 'Blocked'
  | 'Periodicals'
  | 'Counseling'
  | 'Callback'
  | 'Medications'
  | 'DoseHistory'
  | 'Reminders'
  | 'SafetyPlan'
  | 'Summary'
  | 'Contact'
  | 'Account'
  | 'ChangeName'
  | 'ChangePassword'
  | 'ConfirmEmail'
  | 'AppLock'
  | 'Reconnect'
> & {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  DiaryEditor: { id: string };
  Questionnaire: { type: CheckupType };
  Result: { id: string };
  History: { type?: CheckupType };
  PostEditor: { post?: PostInput };
  Issue: { issue: Issue };
  Chat: { memberId: string };
  MedicationEditor: { id?: string };
  PlanEditor: { step: PlanStepId };
};

export type StaffRoutes = WithoutParams<'Inbox' | 'Members' | 'Reviews' | 'Callbacks' | 'Deletions' | 'Issues'> & {
  SharedResults: { memberId: string };
  IssueEditor: { issue?: Issue };
};

export type ManagerRoutes = WithoutParams<'Team' | 'Settings' | 'AuditLog'>;

export type Routes = WithoutParams<'Welcome'> & PublicRoutes & MemberRoutes & StaffRoutes & ManagerRoutes;

/** The routes that a plain link can open. */
export type PlainRoute = { [Name in keyof Routes]: Routes[Name] extends undefined ? Name : never }[keyof Routes];

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
