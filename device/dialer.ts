import { openURL } from 'expo-linking';

import { dialable } from '@/domain/fields';

export const dial = async (phone: string) => {
  await openURL(`tel:${dialable(phone)}`);
};
