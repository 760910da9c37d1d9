import { useState } from 'react';
import { View } from 'react-native';

import { HelpButton } from '@/components/help/HelpButton';
import { Button, Inline } from '@/components/ui/Button';
import { Mark } from '@/components/ui/Mark';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { LanguageChoice } from '@/components/welcome/LanguageChoice';
import { SignInForm } from '@/components/welcome/SignInForm';
import { SignUpForm } from '@/components/welcome/SignUpForm';
import { useSession } from '@/hooks/useSession';
import { useWords } from '@/hooks/useWords';

export const WelcomeScreen = () => {
  const { t } = useWords();
  const session = useSession();
  const [form, setForm] = useState<'signUp' | 'signIn'>();

  const header = (
    <Inline className="justify-between px-4 py-2">
      <Text kind="title" role="heading">
        {t('appName')}
      </Text>
      <HelpButton />
    </Inline>
  );

  const formButtons = (
    <>
      {form !== 'signUp' && (
        <Button look={form ? 'plain' : 'solid'} label={t('welcome.signUp')} onPress={() => setForm('signUp')} />
      )}
      {form !== 'signIn' && (
        <Button look={form ? 'plain' : 'tinted'} label={t('welcome.haveAccount')} onPress={() => setForm('signIn')} />
      )}
    </>
  );

  return (
    <Page layout="form" header={header} footer={!form && formButtons}>
      {form ? (
        <Text kind="section">{t(`welcome.${form}Title`)}</Text>
      ) : (
        <>
          <LanguageChoice />
          <View className="items-center gap-3 py-6">
            <Mark size={168} />
            <Text kind="section" className="pt-3 text-center">
              {t('welcome.tagline')}
            </Text>
            <Text ink="muted" className="text-center">
              {t('welcome.about')}
            </Text>
          </View>
        </>
      )}
      {session.phase === 'signedOut' && session.farewell && (
        <Notice urgent tone="warm" text={t(`welcome.${session.farewell}`)} />
      )}
      {form !== 'signIn' && <Notice text={t('legal.summary')} />}
      {form === 'signUp' && <SignUpForm />}
      {form === 'signIn' && <SignInForm />}
      {form && formButtons}
    </Page>
  );
};
