import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import type { Call } from '@/api/call';
import { Failure } from '@/domain/failure';
import { sayDone, sayFailed, sayWhile } from '@/utils/toast';

import { useRuntime } from './useRuntime';
import { useWords } from './useWords';

export type ActionOptions<Input, Output> = {
  working?: string;
  done?: string;
  onDone?: (output: Output, input: Input) => void;
};

/** Something the person asked for. A failure becomes a toast, and a second tap while it runs does nothing. */
export const useAction = <Input = void, Output = void>(
  act: (input: Input) => Promise<Output>,
  { working, done, onDone }: ActionOptions<Input, Output> = {}
) => {
  const { failure } = useWords();
  const running = useRef(new Set<string | undefined>());
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => (working ? sayWhile(working, act(input)) : act(input)),
    onSuccess: (output, input) => {
      onDone?.(output, input);
      if (done) sayDone(done);
    },
    onError: (error) => sayFailed(failure(error)),
    onSettled: (_output, _error, input) => running.current.delete(JSON.stringify(input))
  });

  const run = (input: Input) => {
    if (running.current.has(JSON.stringify(input))) return;
    running.current.add(JSON.stringify(input));
    mutate(input);
  };
  return { run, busy: isPending };
};

/** A call to the server that refuses at once when there is no network. */
export const useServer = <Input, Output>(call: Call<Input, Output>) => {
  const { services, conditions } = useRuntime();
  return async (input: Input) => {
    if (!conditions.getState().online) throw new Failure('offline');
    return call(services.backend, input);
  };
};

export const useCall = <Input, Output>(call: Call<Input, Output>, options?: ActionOptions<Input, Output>) =>
  useAction(useServer(call), options);
