import { replaceEqualDeep } from '@tanstack/react-query';

import { claimRole, isAccountGone, watchProfile } from '@/api/account';
import { claimedRole, watchLogin } from '@/api/auth';
import type { Backend } from '@/api/backend';
import type { Profile } from '@/domain/account';
import { Failure } from '@/domain/failure';
import type { AccountStores } from '@/stores/account';
import type { Conditions } from '@/stores/conditions';
import { createBackoff, createChore } from '@/utils/async';

/** Rules check the token's role as well as the profile's, so a new role is shown only once the token has it. */
const bringTokenUpTo = async (backend: Backend, { role }: Profile) => {
  if ((await claimedRole(backend, { refresh: false })) === role) return;
  if ((await claimedRole(backend, { refresh: true })) === role) return;
  await claimRole(backend);
  if ((await claimedRole(backend, { refresh: true })) !== role) throw new Failure('notAllowed');
};

/** Follows the Firebase session and the person's profile. Calls `onGone` only when the server says so. */
export const followProfile = (backend: Backend, account: AccountStores, conditions: Conditions, onGone: () => void) => {
  const { uid } = account;
  let latest: Profile | null | undefined;
  let hangUp = () => {};

  const review = createChore(async () => {
    const { online, link } = conditions.getState();
    const profile = latest;
    if (!online) return;
    if (profile?.deletionRequestedAt) return onGone();
    // A deleted account looks just like a lost session.
    if (link === 'lost' || profile === null) return (await isAccountGone(backend, { uid })) && onGone();
    if (!profile) return;

    await bringTokenUpTo(backend, profile);
    const known = account.profile.getState();
    const next = replaceEqualDeep(known, profile);
    if (next !== known) await account.keepProfile(next);
  });

  const listen = () => {
    hangUp();
    if (conditions.getState().link !== 'live') return;
    hangUp = watchProfile(uid)(
      backend,
      (profile) => {
        latest = profile;
        backoff.reset();
        void review.run();
      },
      ({ reason }) => reason !== 'unreachable' && backoff.fail()
    );
  };
  const backoff = createBackoff(listen);

  const subscriptions = [
    conditions.subscribe((now, before) => {
      if (now.link !== before.link) listen();
      void review.run();
    }),
    watchLogin(backend, (current) => conditions.setState({ link: current === uid ? 'live' : 'lost' }))
  ];

  return () => {
    for (const stop of [...subscriptions, hangUp, backoff.reset, review.stop]) stop();
  };
};
