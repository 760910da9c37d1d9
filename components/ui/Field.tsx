import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { colors } from '@/constants/tokens';
import { lengthOf } from '@/domain/text';
import type { FieldState, FormState } from '@/hooks/useForm';
import { useWords } from '@/hooks/useWords';

import { Button, RoundButton } from './Button';
import { Icon } from './Icon';
import { ErrorLine } from './Notice';
import { Text } from './Text';

type LabelledProps = { label: string; note?: string; error?: string; className?: string; children: ReactNode };

export const Labelled = ({ label, note, error, className, children }: LabelledProps) => (
  <View className={clsx('gap-1.5', className)}>
    <View className="flex-row flex-wrap justify-between gap-x-2">
      <Text kind="caption" ink="muted">
        {label}
      </Text>
      {note && <Text kind="detail">{note}</Text>}
    </View>
    {children}
    <ErrorLine error={error} />
  </View>
);

export const wellClass = (error?: string) =>
  clsx('min-h-12 rounded-xl border bg-well', error ? 'border-danger' : 'border-outline');

type InputProps = Omit<TextInputProps, 'value' | 'onChange'> & FieldState<string> & { label: string };

/** Never given a `maxLength`: text that is too long gets a message and is not cut. */
export const Input = ({ label, onChange, error, className, ...props }: InputProps) => (
  <TextInput
    aria-label={label}
    onChangeText={onChange}
    placeholderTextColor={colors.muted}
    selectionColor={colors.accent}
    keyboardAppearance="dark"
    textAlignVertical={props.multiline ? 'top' : 'center'}
    className={clsx(
      wellClass(error),
      'min-w-0 px-3 py-2.5 font-text text-base text-ink outline-none focus:border-accent',
      className
    )}
    {...props}
  />
);

type TextFieldProps = InputProps & { note?: string; counted?: number };

export const TextField = ({ note, counted, className, ...input }: TextFieldProps) => (
  <Labelled
    label={input.label}
    note={counted ? `${lengthOf(input.value)} / ${counted}` : note}
    error={input.error}
    className={className}
  >
    <Input {...input} className={clsx(input.multiline && 'min-h-40')} />
  </Labelled>
);

export const EmailField = (field: FieldState<string>) => (
  <TextField
    label={useWords().t('common.email')}
    inputMode="email"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...field}
  />
);

type PasswordFieldProps = InputProps & { fresh?: boolean };

export const PasswordField = ({ fresh, ...input }: PasswordFieldProps) => {
  const { t } = useWords();
  const [shown, setShown] = useState(false);
  return (
    <Labelled label={input.label} note={fresh ? t('common.passwordRule') : undefined} error={input.error}>
      <View className="justify-center">
        <Input
          {...input}
          secureTextEntry={!shown}
          autoComplete={fresh ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          className="pr-12"
        />
        <View className="absolute right-0">
          <RoundButton
            icon={shown ? 'eye-off-outline' : 'eye-outline'}
            ink="muted"
            label={t(shown ? 'common.hideTyping' : 'common.showTyping')}
            onPress={() => setShown(!shown)}
          />
        </View>
      </View>
    </Labelled>
  );
};

export const SearchField = (input: InputProps) => (
  <View className="justify-center">
    <Input
      {...input}
      placeholder={input.label}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      className="pl-10"
    />
    <View className="pointer-events-none absolute left-3">
      <Icon name="magnify" />
    </View>
  </View>
);

type SubmitProps = { form: FormState; label: string; disabled?: boolean };

/** A form's main button, under whatever stopped the last try. */
export const Submit = ({ form, label, disabled }: SubmitProps) => (
  <>
    <ErrorLine error={form.error} />
    <Button label={label} busy={form.busy} onPress={disabled ? undefined : form.submit} />
  </>
);
