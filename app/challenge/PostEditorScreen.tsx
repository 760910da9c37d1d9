import { useState } from 'react';

import { CommunityRules } from '@/components/challenge/CommunityRules';
import { HelpButton } from '@/components/help/HelpButton';
import { Button } from '@/components/ui/Button';
import { OneOf } from '@/components/ui/Choices';
import { Submit, TextField } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { categories } from '@/domain/challenge';
import { limits } from '@/domain/limits';
import { usePostForm } from '@/hooks/useChallenge';
import { useProfile } from '@/hooks/useRuntime';
import { useWords } from '@/hooks/useWords';
import type { ScreenProps } from '@/types/routes';

export const PostEditorScreen = ({ navigation, route }: ScreenProps<'PostEditor'>) => {
  const words = useWords();
  const { alias, barred } = useProfile();
  const [held, setHeld] = useState(false);
  const { post } = route.params;
  const form = usePostForm(post, (status) => (status === 'visible' ? navigation.goBack() : setHeld(true)));
  const { t } = words;
  const title = t(post ? 'challenge.editPost' : 'challenge.newPost');

  if (!alias) return <CommunityRules />;
  if (held || barred)
    return (
      <Screen title={title} footer={<Button label={t('common.understood')} onPress={navigation.goBack} />}>
        <Notice
          urgent
          tone="warm"
          icon="hand-heart-outline"
          {...(held ? t('challenge.held', { returnObjects: true }) : { text: t('failure.barred') })}
        />
        <HelpButton />
      </Screen>
    );

  return (
    <Screen
      layout="form"
      title={title}
      footer={<Submit form={form} label={t(post ? 'common.save' : 'challenge.post')} />}
    >
      <OneOf
        label={t('challenge.category')}
        options={categories}
        nameOf={(each) => t(`challenge.filters.${each}`)}
        {...form.field('category')}
      />
      <TextField
        multiline
        label={t('challenge.text')}
        placeholder={t('challenge.placeholder')}
        counted={limits.postMax}
        {...form.field('text')}
      />
      <Text kind="detail">{t('challenge.postedAs', { name: words.alias(alias) })}</Text>
    </Screen>
  );
};
