import { useState } from 'react';

import { CodeInput } from '@/components/ui/CodeInput';
import { PIN_LENGTH } from '@/domain/lock';

type PinInputProps = { label: string; error?: string; onPin: (pin: string) => void };

/** Hands over each complete PIN, and is then empty again. */
export const PinInput = ({ onPin, ...field }: PinInputProps) => {
  const [pin, setPin] = useState('');
  const change = (next: string) => {
    setPin(next.length < PIN_LENGTH ? next : '');
    if (next.length === PIN_LENGTH) onPin(next);
  };
  return <CodeInput {...field} secret autoFocus length={PIN_LENGTH} value={pin} onChange={change} />;
};
