import { Button, type ButtonProps } from '@/components/ui/Button';
import { useDial } from '@/hooks/useCenter';
import { useWords } from '@/hooks/useWords';

type CallButtonProps = Pick<ButtonProps, 'look' | 'tone'> & { phone: string; name?: string };

/** Shows the very number that it dials. */
export const CallButton = ({ phone, name, ...look }: CallButtonProps) => {
  const { t } = useWords();
  const dial = useDial();
  const label = name ? `${name} ${phone}` : t('help.call', { phone });
  return (
    <Button
      {...look}
      icon="phone"
      label={label}
      spoken={name && t('help.call', { phone: label })}
      onPress={() => dial(phone)}
    />
  );
};
