import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { requestDeletion, savePreferences } from '@/api/account';
import { logIn } from '@/api/auth';
import { passwordSchema, signInSchema, signUpSchema } from '@/domain/account';
import { SECOND } from '@/domain/time';
import { countInState } from '@/stores/recordViews';
import { exportEverything } from '@/sync/exporting';
import { within } from '@/utils/async';
import { sayNote } from '@/utils/toast';

import { useAction, useCall, useServer } from './useAction';
import { useForm } from './useForm';
import { useAccount, useOnline, useProfile, useRuntime, useServices } from './useRuntime';
import { useWords } from './useWords';

const SYNC_BEFORE_SIGN_OUT = 8 * SECOND;

export const useSession = () => useStore(useRuntime().session.state);

export const useSignInForm = () => useForm(signInSchema, { email: '', password: '' }, useRuntime().session.signIn);

export const useSignUpForm = () => {
  const { session } = useRuntime();
  const { language } = useWords();
  const blank = { displayName: '', email: '', password: '', acceptsDisclaimer: false, acceptsPrivacy: false, language };
  return useForm(signUpSchema, blank, (input) => session.signUp({ ...input, language }));
};

/** Checks the signed-in person's password with the server, which also renews a lost session. */
export const usePasswordCheck = (onRight: () => void | Promise<void>) => {
  const { email } = useProfile();
  const check = useServer(logIn);
  return useForm(passwordSchema, { password: '' }, ({ password }) => check({ email, password }).then(() => onRight()));
};

export const useLanguageChoice = () => useAction(useRuntime().chooseLanguage).run;

/** Mail follows the language in which the app was last opened. */
export const useMailLanguage = () => {
  const { backend } = useServices();
  const { uid, profile } = useAccount();
  const { language } = useWords();
  useEffect(() => {
    // If this fails, the next launch tries again.
    if (profile.getState().language !== language) savePreferences(uid)(backend, { language }).catch(() => {});
  }, [backend, uid, profile, language]);
};

/** Tries to sync first. `confirm` is told how many things exist only on this phone, and signs out if the person agrees. */
export const useSignOut = (confirm: (onlyHere: number, signOut: () => void) => void) => {
  const { session } = useRuntime();
  const { records, notes, sync } = useAccount();
  const online = useOnline();

  return useAction(
    async () => {
      await records.openRest();
      if (online) await within(SYNC_BEFORE_SIGN_OUT, sync.retry(), Error).catch(() => {});
      const held = records.state.getState();
      const drafts = Object.keys(notes.state.getState()).filter((key) => key.startsWith('draft/'));
      return countInState(held, 'waiting') + countInState(held, 'failed') + held.faults.length + drafts.length;
    },
    { onDone: (onlyHere) => confirm(onlyHere, () => void session.wipe()) }
  );
};

/** The phone is wiped only once the server has the request. */
export const useDeletionRequest = () => {
  const { session } = useRuntime();
  return useCall(requestDeletion, { onDone: () => void session.wipe('deleted') });
};

export const useExport = () => {
  const runtime = useRuntime();
  const account = useAccount();
  const { t } = useWords();
  const [progress, setProgress] = useState(0);
  const action = useAction(() => exportEverything(runtime, account, setProgress), {
    onDone: (complete) => complete || sayNote(t('account.exportPartial'))
  });
  return { ...action, progress };
};
