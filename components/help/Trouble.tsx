import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { useWords } from '@/hooks/useWords';

import { HelpLines } from './HelpLines';

type TroubleProps = { cause: 'screen' | 'storage'; onRetry: () => void };

/** When nothing else can be shown, the crisis numbers still are. */
export const Trouble = ({ cause, onRetry }: TroubleProps) => {
  const { t } = useWords();
  return (
    <Page>
      <Notice
        urgent
        title={t('help.trouble.title')}
        text={t(`help.trouble.${cause}`)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
      <HelpLines />
    </Page>
  );
};
