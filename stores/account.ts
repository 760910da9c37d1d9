import { createStore } from 'zustand/vanilla';

import type { Profile } from '@/domain/account';
import { Failure } from '@/domain/failure';
import type { Services } from '@/types/services';

import { LOCK_KEY, openLock } from './lock';
import { createNoteStore } from './notes';
import { createPrivateCopies } from './offlineCopies';
import { createRecordStore } from './records';
import { ACCOUNT_KEYS, createVault, type Vault } from './vault';

const OWNER_KEY = 'owner';
const PROFILE = 'profile';

type Device = Pick<Services, 'storage' | 'keyStore' | 'cipher'>;
type Owner = { uid: string; key: string };

/** Everything that this device holds for the person who is signed in. */
export type AccountStores = Awaited<ReturnType<typeof assemble>>;

const assemble = async (device: Device, vault: Vault, known: Profile) => {
  const profile = createStore(() => known);
  const notes = createNoteStore(vault);

  // A counselor's unsent reply is about a member, so it waits in memory only.
  const isMemberData = ([name]: [string, unknown]) =>
    name.startsWith('outbox/') && profile.getState().role === 'counselor';
  const write: Vault['write'] = (entries) => (entries.some(isMemberData) ? Promise.resolve() : vault.write(entries));
  const records = createRecordStore({ ...vault, write }, () => Date.now());

  const names = await vault.names();
  const [lock] = await Promise.all([openLock(device.keyStore), notes.open(names), records.open(names)]);

  return {
    uid: known.id,
    profile,
    records,
    notes,
    lock,
    copies: createPrivateCopies(vault, notes),
    close: vault.close,
    keepProfile: async (next: Profile) => {
      profile.setState(next, true);
      await vault.write([[PROFILE, next]]);
    }
  };
};

const readOwner = async ({ keyStore }: Device) => JSON.parse((await keyStore.get(OWNER_KEY)) ?? 'null') as Owner | null;

const vaultOf = async ({ storage, cipher }: Device, { uid, key }: Owner) =>
  createVault(storage, await cipher.withKey(key), uid);

const accountKeys = async ({ storage }: Device) =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(ACCOUNT_KEYS));

/** The key goes first: if this is interrupted, what is left can no longer be read. */
export const eraseAccount = async (device: Device) => {
  await device.keyStore.remove(OWNER_KEY);
  await device.keyStore.remove(LOCK_KEY);
  const keys = await accountKeys(device);
  if (keys.length > 0) await device.storage.multiRemove(keys);
};

/** Opens what the last sign-in left, with no network. `sealed` means that data is here but needs a new sign-in. */
export const resumeAccount = async (device: Device): Promise<AccountStores | 'none' | 'sealed'> => {
  const owner = await readOwner(device);
  if (owner) {
    const vault = await vaultOf(device, owner);
    const { values, faults } = await vault.read<Profile>([PROFILE]);
    const profile = values.get(PROFILE);
    if (profile) return assemble(device, vault, profile);
    if (faults.get(PROFILE) === 'unreadable') throw new Failure('storageRead');
  }
  return (await accountKeys(device)).length > 0 ? 'sealed' : 'none';
};

/** After a sign-in. The same person finds their records as they were; anyone else starts with nothing. */
export const beginAccount = async (device: Device, profile: Profile) => {
  let owner = await readOwner(device);
  if (owner?.uid !== profile.id) {
    await eraseAccount(device);
    owner = { uid: profile.id, key: await device.cipher.newKey() };
    await device.keyStore.set(OWNER_KEY, JSON.stringify(owner));
  }
  // The password was just given, and it is what resets a PIN.
  await device.keyStore.remove(LOCK_KEY);
  const vault = await vaultOf(device, owner);
  await vault.write([[PROFILE, profile]]);
  return assemble(device, vault, profile);
};
