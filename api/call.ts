import { httpsCallable } from 'firebase/functions';

import { SECOND } from '@/domain/time';

import type { Backend } from './backend';
import { rethrow } from './failures';

export type Call<Input, Output> = (backend: Backend, input: Input) => Promise<Output>;

export const callable =
  <Input = void, Output = void>(name: string, timeout = 30 * SECOND): Call<Input, Output> =>
  async ({ functions }, input) =>
    (await httpsCallable<Input, Output>(functions, name, { timeout })(input).catch(rethrow)).data;
