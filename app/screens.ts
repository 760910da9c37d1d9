import type { ComponentType } from 'react';

import type { ManagerRoutes, MemberRoutes, PublicRoutes, Routes, ScreenProps, StaffRoutes } from '@/types/routes';

import { AccountScreen } from './account/AccountScreen';
import { AppLockScreen } from './account/AppLockScreen';
import { ChangeNameScreen } from './account/ChangeNameScreen';
import { ChangePasswordScreen } from './account/ChangePasswordScreen';
import { ConfirmEmailScreen } from './account/ConfirmEmailScreen';
import { ReconnectScreen } from './account/ReconnectScreen';
import { BlockedScreen } from './challenge/BlockedScreen';
import { PostEditorScreen } from './challenge/PostEditorScreen';
import { HistoryScreen } from './checkups/HistoryScreen';
import { QuestionnaireScreen } from './checkups/QuestionnaireScreen';
import { ResultScreen } from './checkups/ResultScreen';
import { CallbackScreen } from './counseling/CallbackScreen';
import { ChatScreen } from './counseling/ChatScreen';
import { CounselingScreen } from './counseling/CounselingScreen';
import { DiaryEditorScreen } from './diary/DiaryEditorScreen';
import { DiarySearchScreen } from './diary/DiarySearchScreen';
import { LookingBackScreen } from './diary/LookingBackScreen';
import { BreathingScreen } from './help/BreathingScreen';
import { HelpScreen } from './help/HelpScreen';
import { DoseHistoryScreen } from './medications/DoseHistoryScreen';
import { MedicationEditorScreen } from './medications/MedicationEditorScreen';
import { MedicationsScreen } from './medications/MedicationsScreen';
import { ContactScreen } from './more/ContactScreen';
import { RemindersScreen } from './more/RemindersScreen';
import { SummaryScreen } from './more/SummaryScreen';
import { IssueScreen } from './periodicals/IssueScreen';
import { PeriodicalsScreen } from './periodicals/PeriodicalsScreen';
import { PlanEditorScreen } from './plan/PlanEditorScreen';
import { SafetyPlanScreen } from './plan/SafetyPlanScreen';
import { AuditLogScreen } from './staff/AuditLogScreen';
import { CallbacksScreen } from './staff/CallbacksScreen';
import { DeletionsScreen } from './staff/DeletionsScreen';
import { InboxScreen } from './staff/InboxScreen';
import { IssueEditorScreen } from './staff/IssueEditorScreen';
import { IssuesScreen } from './staff/IssuesScreen';
import { MembersScreen } from './staff/MembersScreen';
import { ReviewsScreen } from './staff/ReviewsScreen';
import { SettingsScreen } from './staff/SettingsScreen';
import { SharedResultsScreen } from './staff/SharedResultsScreen';
import { TeamScreen } from './staff/TeamScreen';
import { TabsScreen } from './TabsScreen';
import { DisclaimerScreen } from './welcome/DisclaimerScreen';
import { ForgotPasswordScreen } from './welcome/ForgotPasswordScreen';
import { PrivacyScreen } from './welcome/PrivacyScreen';

/** Each is behind a function, so that with inline requires a screen's code is run only when it is first opened. */
type Screens<Group> = { [Name in keyof Group & keyof Routes]: () => ComponentType<ScreenProps<Name>> };

export const publicScreens: Screens<PublicRoutes> = {
  Help: () => HelpScreen,
  Breathing: () => BreathingScreen,
  Disclaimer: () => DisclaimerScreen,
  Privacy: () => PrivacyScreen,
  ForgotPassword: () => ForgotPasswordScreen
};

export const memberScreens: Screens<MemberRoutes> = {
  Tabs: () => TabsScreen,
  DiaryEditor: () => DiaryEditorScreen,
  DiarySearch: () => DiarySearchScreen,
  LookingBack: () => LookingBackScreen,
  Questionnaire: () => QuestionnaireScreen,
  Result: () => ResultScreen,
  History: () => HistoryScreen,
  PostEditor: () => PostEditorScreen,
  Blocked: () => BlockedScreen,
  Periodicals: () => PeriodicalsScreen,
  Issue: () => IssueScreen,
  Counseling: () => CounselingScreen,
  Chat: () => ChatScreen,
  Callback: () => CallbackScreen,
  Medications: () => MedicationsScreen,
  MedicationEditor: () => MedicationEditorScreen,
  DoseHistory: () => DoseHistoryScreen,
  Reminders: () => RemindersScreen,
  SafetyPlan: () => SafetyPlanScreen,
  PlanEditor: () => PlanEditorScreen,
  Summary: () => SummaryScreen,
  Contact: () => ContactScreen,
  Account: () => AccountScreen,
  ChangeName: () => ChangeNameScreen,
  ChangePassword: () => ChangePasswordScreen,
  ConfirmEmail: () => ConfirmEmailScreen,
  AppLock: () => AppLockScreen,
  Reconnect: () => ReconnectScreen
};

export const staffScreens: Screens<StaffRoutes> = {
  Inbox: () => InboxScreen,
  Members: () => MembersScreen,
  SharedResults: () => SharedResultsScreen,
  Reviews: () => ReviewsScreen,
  Callbacks: () => CallbacksScreen,
  Deletions: () => DeletionsScreen,
  Issues: () => IssuesScreen,
  IssueEditor: () => IssueEditorScreen
};

export const managerScreens: Screens<ManagerRoutes> = {
  Team: () => TeamScreen,
  Settings: () => SettingsScreen,
  AuditLog: () => AuditLogScreen
};
