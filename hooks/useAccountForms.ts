import { confirmEmail, resetPassword, savePreferences, sendConfirmationCode, sendResetCode } from '@/api/account';
import { replacePassword } from '@/api/auth';
import { codeSchema, emailSchema, nameSchema, passwordChangeSchema, passwordResetSchema } from '@/domain/account';
import { sayDone } from '@/utils/toast';

import { useCall, useServer } from './useAction';
import { useForm } from './useForm';
import { useProfile } from './useRuntime';
import { useWords } from './useWords';

const finish = (message: string, onDone: () => void) => () => {
  sayDone(message);
  onDone();
};

export const usePreferences = () => useCall(savePreferences(useProfile().id));

export const useNameForm = (onDone: () => void) => {
  const { t } = useWords();
  const { id, displayName } = useProfile();
  const save = useServer(savePreferences(id));
  return useForm(nameSchema, { displayName }, (input) => save(input).then(finish(t('common.saved'), onDone)));
};

export const usePasswordForm = (onDone: () => void) => {
  const { t } = useWords();
  const { email } = useProfile();
  const replace = useServer(replacePassword);
  return useForm(passwordChangeSchema, { password: '', newPassword: '' }, (input) =>
    replace({ ...input, email }).then(finish(t('account.passwordChanged'), onDone))
  );
};

export const useConfirmationCode = () => useCall(sendConfirmationCode, { done: useWords().t('account.codeSent') });

export const useConfirmationForm = (onDone: () => void) => {
  const { t } = useWords();
  const confirm = useServer(confirmEmail);
  return useForm(codeSchema, { code: '' }, (input) => confirm(input).then(finish(t('account.confirmed'), onDone)));
};

export const useResetRequestForm = (email: string, onSent: (email: string) => void) => {
  const send = useServer(sendResetCode);
  return useForm(emailSchema, { email }, (input) => send(input).then(() => onSent(input.email)));
};

export const useResetForm = (email: string, onDone: () => void) => {
  const { t } = useWords();
  const reset = useServer(resetPassword);
  return useForm(passwordResetSchema, { email, code: '', newPassword: '' }, (input) =>
    reset(input).then(finish(t('account.passwordReset'), onDone))
  );
};

export const useResetCode = () => useCall(sendResetCode, { done: useWords().t('account.codeSent') });
