import { clsx } from 'clsx';
import { use, useState } from 'react';
import { Pressable } from 'react-native';
import { DatePickerModal, en, ko, registerTranslation, TimePickerModal } from 'react-native-paper-dates';

import { type ClockTime, dateAt, instantOf, type PlainDate } from '@/domain/time';
import { useWords } from '@/hooks/useWords';

import { Covered } from './covered';
import { Labelled, wellClass } from './Field';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';

registerTranslation('en', en);
registerTranslation('ko', ko);

const useOpen = () => {
  const [open, setOpen] = useState(false);
  return [!use(Covered) && open, setOpen] as const;
};

type PickerProps = { label: string; error?: string; className?: string };

const PickerButton = ({
  label,
  error,
  className,
  shown,
  icon,
  onPress
}: PickerProps & { shown: string; icon: Glyph; onPress: () => void }) => (
  <Labelled label={label} error={error} className={className}>
    <Pressable
      role="button"
      aria-label={`${label}: ${shown}`}
      onPress={onPress}
      className={clsx(wellClass(error), 'flex-row items-center gap-2 px-3 py-2 active:bg-pressed')}
    >
      <Icon name={icon} />
      <Text className="flex-1">{shown}</Text>
    </Pressable>
  </Labelled>
);

type DateFieldProps = PickerProps & {
  value: PlainDate | null;
  onChange: (date: PlainDate) => void;
  placeholder?: string;
  latest?: PlainDate;
};

export const DateField = ({ value, onChange, placeholder = '', latest, ...button }: DateFieldProps) => {
  const { t, day, language } = useWords();
  const [open, setOpen] = useOpen();
  return (
    <>
      <PickerButton
        {...button}
        icon="calendar-blank-outline"
        shown={value ? day(value) : placeholder}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DatePickerModal
          visible
          mode="single"
          locale={language}
          label={button.label}
          placeholder={button.label}
          startWeekOnMonday
          saveLabel={t('common.choose')}
          date={value ? new Date(instantOf(value)) : undefined}
          validRange={latest ? { endDate: new Date(instantOf(latest, '23:59')) } : undefined}
          onDismiss={() => setOpen(false)}
          onConfirm={({ date }) => {
            setOpen(false);
            if (date) onChange(dateAt(date.getTime()));
          }}
        />
      )}
    </>
  );
};

type TimeFieldProps = PickerProps & { value: ClockTime; onChange: (time: ClockTime) => void };

export const TimeField = ({ value, onChange, ...button }: TimeFieldProps) => {
  const { t, language } = useWords();
  const [open, setOpen] = useOpen();
  return (
    <>
      <PickerButton {...button} icon="clock-outline" shown={value} onPress={() => setOpen(true)} />
      {open && (
        <TimePickerModal
          visible
          use24HourClock
          // The analog clock cannot be operated with a screen reader.
          defaultInputType="keyboard"
          locale={language}
          label={button.label}
          cancelLabel={t('common.cancel')}
          confirmLabel={t('common.choose')}
          hours={Number(value.slice(0, 2))}
          minutes={Number(value.slice(3))}
          onDismiss={() => setOpen(false)}
          onConfirm={({ hours, minutes }) => {
            setOpen(false);
            // The picker lets 24 be typed for midnight.
            onChange([hours % 24, minutes].map((part) => String(part).padStart(2, '0')).join(':'));
          }}
        />
      )}
    </>
  );
};
