import { useState } from 'react';

import { useWords } from '@/hooks/useWords';

import { PinInput } from './PinInput';

type NewPinProps = { onChosen: (pin: string) => void };

export const NewPin = ({ onChosen }: NewPinProps) => {
  const { t } = useWords();
  const [{ first, differed }, setTry] = useState<{ first?: string; differed?: boolean }>({});

  const take = (pin: string) => {
    if (pin === first) onChosen(pin);
    else setTry(first ? { differed: true } : { first: pin });
  };
  return (
    <PinInput
      label={t(first ? 'lock.repeat' : 'lock.choose')}
      error={differed ? t('lock.differed') : undefined}
      onPin={take}
    />
  );
};
