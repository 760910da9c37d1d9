import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { StepHeading } from '@/components/ui/StepHeading';
import { Text } from '@/components/ui/Text';
import type { Item } from '@/domain/questionnaire';
import { useWords } from '@/hooks/useWords';

type QuestionProps = { item: Item; answer: number | undefined; onChoose: (value: number) => void };

export const Question = ({ item, answer, onChoose }: QuestionProps) => {
  const { own } = useWords();
  return (
    <>
      <StepHeading text={own(item.text)} />
      <View role="radiogroup" aria-label={own(item.text)} className="gap-2">
        {item.options.map(({ label, value }) => {
          const chosen = value === answer;
          return (
            <Pressable
              key={value}
              role="radio"
              aria-label={own(label)}
              aria-checked={chosen}
              onPress={() => onChoose(value)}
              className={clsx(
                'min-h-14 flex-row items-center gap-3 rounded-xl px-4 py-3',
                chosen ? 'bg-accent active:opacity-70' : 'bg-card active:bg-pressed'
              )}
            >
              <Icon name={chosen ? 'check-circle' : 'circle-outline'} ink={chosen ? 'page' : 'muted'} />
              <Text kind="strong" ink={chosen ? 'page' : 'ink'} className="flex-1">
                {own(label)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </>
  );
};
