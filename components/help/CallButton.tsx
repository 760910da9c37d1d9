import { Button, type ButtonProps } from '@/components/ui/Button';
import { useDial } from '@/hooks/useCenter';
import { useWords } from '@/hooks/useWords';

const MAX_SHORT_CODE_LENGTH = 4;

type CallButtonProps = Pick<ButtonProps, 'look' | 'tone'> & { phone: string; name?: string };

/** Shows the very number that it dials. */
export const CallButton = ({ phone, name, ...look }: CallButtonProps) => {
  const { t } = useWords();
  const dial = useDial();
  // A full-length number gets its own line, since text would otherwise wrap at one of its hyphens.
  const separator = phone.length > MAX_SHORT_CODE_LENGTH ? '\n' : ' ';
  const label = name ? `${name}${separator}${phone}` : t('help.call', { phone });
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
