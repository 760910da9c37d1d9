import { clsx } from 'clsx';
import { StyleSheet, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';

import { digitsOf } from '@/domain/fields';
import type { FieldState } from '@/hooks/useForm';

import { Labelled } from './Field';
import { Text } from './Text';

// Room for a code pasted with spaces or dashes, which the field would otherwise cut short.
const PASTE_ROOM = 40;

const styles = StyleSheet.create({ cells: { gap: 6 } });

type CodeInputProps = FieldState<string> & { label: string; length: number; secret?: boolean; autoFocus?: boolean };

export const CodeInput = ({ label, length, secret, autoFocus, value, onChange, error }: CodeInputProps) => (
  <Labelled label={label} error={error}>
    <CodeField
      aria-label={label}
      value={value}
      onChangeText={(text) => onChange(digitsOf(text).slice(0, length))}
      cellCount={length}
      maxLength={PASTE_ROOM}
      autoFocus={autoFocus}
      secureTextEntry={secret}
      autoComplete={secret ? 'off' : 'one-time-code'}
      keyboardType="number-pad"
      keyboardAppearance="dark"
      rootStyle={styles.cells}
      renderCell={({ index, symbol, isFocused }) => (
        <View
          key={index}
          aria-hidden
          className={clsx(
            'min-h-14 flex-1 items-center justify-center rounded-xl border bg-well',
            isFocused ? 'border-accent' : 'border-outline'
          )}
        >
          <Text kind="section">{secret && symbol ? '•' : symbol}</Text>
        </View>
      )}
    />
  </Labelled>
);
