import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { HelpButton } from '@/components/help/HelpButton';
import { RoundButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { type Glyph, Icon, IconTile } from '@/components/ui/Icon';
import { showMenu } from '@/components/ui/menu';
import { Text } from '@/components/ui/Text';
import { tintClass, type Tone } from '@/components/ui/tones';
import { type Category, type Post, type ReportReason, reportReasons } from '@/domain/challenge';
import { useBlocking, useCheer, usePostRemoval } from '@/hooks/useChallenge';
import { useProfile } from '@/hooks/useRuntime';
import { useWords } from '@/hooks/useWords';

const CATEGORY_LOOKS: Record<Category, { name: Glyph; tone: Tone }> = {
  exercise: { name: 'walk', tone: 'accent' },
  rest: { name: 'tea-outline', tone: 'calm' },
  talk: { name: 'account-voice', tone: 'warm' },
  hobby: { name: 'palette-outline', tone: 'caution' },
  mindfulness: { name: 'meditation', tone: 'calm' },
  other: { name: 'lightbulb-outline', tone: 'muted' }
};

const REASON_ICONS: Record<ReportReason, Glyph> = {
  worried: 'hand-heart-outline',
  unkind: 'emoticon-sad-outline',
  unsafe: 'alert-outline',
  personal: 'card-account-details-outline',
  spam: 'bullhorn-outline'
};

type PostCardProps = { post: Post; cheered: boolean; onReport: (reason: ReportReason) => void };

const CheerButton = ({ post, cheered }: Omit<PostCardProps, 'onReport'>) => {
  const { t } = useWords();
  const { on, count, toggle } = useCheer(post, cheered);
  return (
    <Pressable
      role="checkbox"
      aria-checked={on}
      aria-label={t('challenge.cheerLabel', { total: count })}
      onPress={toggle}
      className={clsx(
        'min-h-12 flex-row items-center gap-2 self-start rounded-full px-4 active:opacity-70',
        on ? tintClass.warm : 'border border-pressed'
      )}
    >
      <Icon name={on ? 'heart' : 'heart-outline'} ink="warm" size={20} />
      <Text kind="caption" ink={on ? 'warm' : 'muted'}>
        {count > 0 ? t('challenge.cheers', { count }) : t('challenge.cheer')}
      </Text>
    </Pressable>
  );
};

const PostMenu = ({ post: { id, category, text, status, authorAlias }, onReport }: Omit<PostCardProps, 'cheered'>) => {
  const { t, alias } = useWords();
  const navigation = useNavigation();
  const own = useProfile().alias === authorAlias;
  const remove = usePostRemoval();
  const block = useBlocking();
  const name = alias(authorAlias);

  const askReason = () =>
    showMenu({
      ...t('challenge.askReason', { returnObjects: true }),
      items: reportReasons.map((reason) => ({
        icon: REASON_ICONS[reason],
        label: t(`challenge.reasons.${reason}`),
        onPress: () => onReport(reason)
      }))
    });

  const open = () =>
    showMenu({
      title: name,
      items: [
        own &&
          status !== 'removed' && {
            icon: 'pencil-outline',
            label: t('common.edit'),
            onPress: () => navigation.navigate('PostEditor', { post: { id, category, text } })
          },
        own && {
          icon: 'trash-can-outline',
          label: t('common.delete'),
          confirm: t('challenge.askDelete', { returnObjects: true }),
          onPress: () => remove({ postId: id })
        },
        !own && { icon: 'flag-outline', label: t('challenge.report'), onPress: askReason },
        !own && {
          icon: 'cancel',
          label: t('challenge.block'),
          confirm: t('challenge.askBlock', { returnObjects: true }),
          onPress: () => block({ alias: authorAlias, on: true })
        }
      ]
    });

  return <RoundButton icon="dots-vertical" ink="muted" label={t('challenge.optionsFor', { name })} onPress={open} />;
};

export const PostCard = ({ post, cheered, onReport }: PostCardProps) => {
  const { t, alias, day } = useWords();
  const own = useProfile().alias === post.authorAlias;
  const fate = post.status === 'hidden' && post.heldFor ? 'held' : post.status;
  return (
    <Card role="article">
      <View className="-mr-2 flex-row items-center gap-3">
        <IconTile {...CATEGORY_LOOKS[post.category]} />
        <View className="flex-1">
          <Text kind="strong">
            {own ? t('challenge.you', { name: alias(post.authorAlias) }) : alias(post.authorAlias)}
          </Text>
          <Text kind="detail">{`${t(`challenge.filters.${post.category}`)} · ${day(post.createdAt)}`}</Text>
        </View>
        <PostMenu post={post} onReport={onReport} />
      </View>
      <Text>{post.text}</Text>
      {fate === 'visible' ? (
        <CheerButton post={post} cheered={cheered} />
      ) : (
        <Text kind="caption" ink="caution">
          {t(`challenge.fate.${fate}`)}
        </Text>
      )}
      {fate === 'held' && <HelpButton />}
    </Card>
  );
};
