// In-memory implementations of the interfaces in types/services.ts.

export const createMemoryStorage = () => {
  const valuesByKey = new Map();
  return {
    getAllKeys: async () => [...valuesByKey.keys()],
    multiGet: async (keys) => keys.map((key) => [key, valuesByKey.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => valuesByKey.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => valuesByKey.delete(key))
  };
};

const createMemoryKeyStore = () => {
  const valuesByName = new Map();
  return {
    get: async (name) => valuesByName.get(name) ?? null,
    set: async (name, value) => void valuesByName.set(name, value),
    remove: async (name) => void valuesByName.delete(name)
  };
};

/** Does not encrypt. The browser tests cover the real cipher. */
export const identityCipher = {
  newKey: async () => 'key',
  withKey: async () => ({ encrypt: async (text) => text, decrypt: async (text) => text })
};

export const createMemoryPersistence = () => ({
  storage: createMemoryStorage(),
  keyStore: createMemoryKeyStore(),
  cipher: identityCipher
});

export const createMemoryNotifier = () => {
  const notificationsById = new Map();
  return {
    listNotifications: () => [...notificationsById.values()],
    prepare: async () => {},
    permission: async () => 'granted',
    askPermission: async () => 'granted',
    scheduledIds: async () => [...notificationsById.keys()],
    schedule: jest.fn(async (notification) => void notificationsById.set(notification.id, notification)),
    cancel: async (id) => void notificationsById.delete(id),
    clear: async () => notificationsById.clear(),
    onAnswer: () => () => {}
  };
};

export const buildProfile = (fields = {}) => ({
  id: 'uid',
  email: 'mina@example.com',
  displayName: 'Mina',
  language: 'en',
  role: 'case_member',
  manager: false,
  replyNotice: false,
  shareResults: false,
  emailConfirmedAt: 1,
  caseEndedAt: null,
  alias: 'quiet-otter-42',
  blockedAliases: [],
  ...fields
});
