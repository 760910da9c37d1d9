import { QueryClient } from '@tanstack/react-query';

import { setConnected } from '@/api/backend';
import { type Language, languages } from '@/domain/account';
import { createTranslator } from '@/locales/translator';
import { createConditions } from '@/stores/conditions';
import { createPublicCopies } from '@/stores/offlineCopies';
import type { Services } from '@/types/services';

import { createSession } from './session';

const LANGUAGE_KEY = 'language';

const known = (code: string | null | undefined) => languages.find((language) => language === code);

export type Runtime = ReturnType<typeof startRuntime>;

/** The running app, apart from its screens. */
export const startRuntime = (services: Services) => {
  const { storage, backend } = services;
  const conditions = createConditions();
  const i18n = createTranslator(known(services.phoneLanguage) ?? 'en');
  // The app knows better than the library whether it is online, and says so instead of pausing.
  const queries = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 }
    }
  });
  const session = createSession({ services, conditions, queries, i18n });

  const subscriptions = [
    services.watchForeground((foreground) => conditions.setState({ foreground })),
    services.watchNetwork((online) => {
      if (online === conditions.getState().online) return;
      void setConnected(backend, online);
      conditions.setState({ online });
    })
  ];

  const restoreLanguage = async () => {
    const chosen = known((await storage.multiGet([LANGUAGE_KEY]))[0]?.[1]);
    if (chosen) await i18n.changeLanguage(chosen);
  };
  // If the choice can't be read, the phone's language will do.
  void restoreLanguage().then(session.open, session.open);

  return {
    services,
    conditions,
    i18n,
    queries,
    session,
    publicCopies: createPublicCopies(storage),

    chooseLanguage: async (language: Language) => {
      await i18n.changeLanguage(language);
      await storage.multiSet([[LANGUAGE_KEY, language]]);
    },

    stop: async () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      await session.stop();
      queries.clear();
    }
  };
};
