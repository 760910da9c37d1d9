import 'dayjs/locale/ko';

import { createInstance } from 'i18next';

import type { Language } from '@/domain/account';

import { en } from './en';
import { ko } from './ko';

export const createTranslator = (lng: Language) => {
  const i18n = createInstance();
  void i18n.init({
    lng,
    fallbackLng: 'en',
    initAsync: false,
    resources: { en: { translation: en }, ko: { translation: ko } },
    // Text components never read markup, and the printed summary escapes for itself.
    interpolation: { escapeValue: false }
  });
  return i18n;
};
