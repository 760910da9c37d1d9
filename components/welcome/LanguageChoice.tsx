import { Filter } from '@/components/ui/Choices';
import { languages } from '@/domain/account';
import { useLanguageChoice } from '@/hooks/useSession';
import { useWords } from '@/hooks/useWords';

export const LanguageChoice = () => {
  const { t, language } = useWords();
  const choose = useLanguageChoice();
  return (
    <Filter
      label={t('account.language')}
      options={languages}
      nameOf={(lng) => t('languageName', { lng })}
      value={language}
      onChange={choose}
    />
  );
};
