import { cancelCallback, recordCall, requestCallback, watchOpenCallbacks, watchOwnCallback } from '@/api/callbacks';
import { type CallbackInput, callbackSchema } from '@/domain/callback';

import { useCall, useServer } from './useAction';
import { useForm } from './useForm';
import { useLive, useLivePages } from './useLive';
import { useAccount } from './useRuntime';
import { useWords } from './useWords';

const BLANK: CallbackInput = { phone: '', bestTime: 'any', voicemail: false };

export const useOwnCallback = () => useLive(['callback'], watchOwnCallback(useAccount().uid), { keep: 'private' });

export const useOpenCallbacks = () => useLivePages(['callbacks'], watchOpenCallbacks, { pageSize: 50 });

export const useCallbackForm = () => useForm(callbackSchema, BLANK, useServer(requestCallback));

export const useCallbackWithdrawal = () => useCall(cancelCallback);

export const useCallRecording = () => useCall(recordCall, { done: useWords().t('common.done') }).run;
