import { Badge } from '@/components/ui/Badge';
import { useOwnThread } from '@/hooks/useChat';
import { useWords } from '@/hooks/useWords';

export const UnreadBadge = () => {
  const { t } = useWords();
  const count = useOwnThread()?.unreadReplies;
  return count ? <Badge tone="warm" label={t('chat.unread', { count })} /> : null;
};
