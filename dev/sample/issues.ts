import { addDays, dateAt } from '@/domain/time';

const daysAgo = (days: number) => addDays(dateAt(Date.now()), -days);

export const issues = [
  {
    title: 'Awake at two in the morning',
    issueDate: daysAgo(3),
    body: `Everything looks larger at night. The bill, the thing you said, the year ahead: at two in the morning they all arrive together, and none of them can be dealt with.

## Stop trying

Sleep is one of the few things that effort makes harder. If you have been lying awake for what feels like twenty minutes, get up. Keep the light low, sit somewhere warm, and do something mildly dull until your eyes are heavy.

## Three small habits

- **Get up at the same time,** even after a poor night.
- **Turn the clock away.** Counting the hours left only wakes you further.
- **Keep a pencil by the bed.** A worry that is written down needn’t be rehearsed.

> A bad night is unpleasant, and you have managed the day after one before.

If most nights have been hard for a month or more, call us. Poor sleep responds well to help.`
  },
  {
    title: 'How to ask “Are you okay?”',
    issueDate: daysAgo(34),
    body: `Most of us notice when someone close is struggling. Fewer of us say so, usually for fear of saying it wrong.

## Begin with what you saw

“You’ve seemed tired lately” is easier to answer than “What’s wrong?” Side by side is easier than face to face, so try it on a walk or over the washing-up.

## Then mostly listen

You don’t need a solution. Let the silences run a little longer than is comfortable.

> Asking someone directly about suicide does not put the idea in their head. It often comes as a relief.

If the answer worries you, stay with them and call the crisis line together.`
  },
  {
    title: 'The ten-minute walk',
    issueDate: daysAgo(65),
    body: `When mood is low, we wait to feel like doing things. It tends to work the other way round: the doing comes first, and the feeling follows some way behind.

## Make it too small to refuse

1. Put on your shoes.
2. Walk for five minutes in any direction.
3. Turn round.

That is all. Morning light is a bonus, and so is company, but neither is required.

Note your mood in the diary before and after. Some days nothing will change. Over a few weeks, see what the pattern says.`
  }
];
