import { CallbackForm } from '@/components/callbacks/CallbackForm';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { LinkRow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Loaded, OfflineLabel } from '@/components/ui/States';
import { useCallbackWithdrawal, useOwnCallback } from '@/hooks/useCallbacks';
import { useWords } from '@/hooks/useWords';

export const CallbackScreen = () => {
  const { t } = useWords();
  const remote = useOwnCallback();
  const withdraw = useCallbackWithdrawal();
  return (
    <Screen layout="form" title={t('callbacks.ask')}>
      <OfflineLabel remote={remote} />
      <Loaded remote={remote}>
        {(request) => (
          <>
            {request && (
              <Notice
                tone="accent"
                icon="phone-incoming-outline"
                title={t(`callbacks.status.${request.status}`)}
                text={t(`callbacks.statusText.${request.status}`, { phone: request.phone })}
              />
            )}
            {request && request.status !== 'done' ? (
              <Button
                look="tinted"
                tone="muted"
                label={t('callbacks.withdraw')}
                busy={withdraw.busy}
                onPress={withdraw.run}
              />
            ) : (
              <CallbackForm />
            )}
          </>
        )}
      </Loaded>
      <LinkRow to="Help" icon="lifebuoy" tone="danger" title={t('help.title')} detail={t('help.anyHour')} />
    </Screen>
  );
};
