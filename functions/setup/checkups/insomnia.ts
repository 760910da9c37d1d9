import { asking, band, both, counting, howMuch, twoWeeks } from './parts';

const trouble = counting(
  ['No trouble', '어렵지 않았어요'],
  ['A little trouble', '조금 어려웠어요'],
  ['Some trouble', '꽤 어려웠어요'],
  ['A lot of trouble', '많이 어려웠어요'],
  ['Very great trouble', '몹시 어려웠어요']
);

const contentment = counting(
  ['Very happy with it', '아주 흡족해요'],
  ['Happy with it', '흡족해요'],
  ['It’s so-so', '그저 그래요'],
  ['Unhappy with it', '아쉬워요'],
  ['Very unhappy with it', '몹시 아쉬워요']
);

export const insomnia = {
  type: 'insomnia',
  title: both('Insomnia', '불면'),
  timeFrame: twoWeeks,
  intro: both('Think of your usual nights in the past two weeks.', '지난 2주 동안의 평소 밤을 떠올려 보세요.'),
  scale: 'ISI (Bastien 2001)',
  clearChange: 6,
  items: [
    ...asking(
      trouble,
      ['How much trouble did you have dropping off?', '자리에 누워 잠에 빠지기가 어땠나요?'],
      ['How much trouble did you have sleeping through the night?', '밤새 깨지 않고 자기가 어땠나요?'],
      [
        'How much trouble did you have sleeping until it was time to get up?',
        '일어날 시간이 될 때까지 자기가 어땠나요?'
      ]
    ),
    ...asking(contentment, ['How do you feel about the way you sleep these days?', '요즘 자는 잠이 마음에 드나요?']),
    ...asking(
      howMuch,
      [
        'Can people around you tell that poor sleep is affecting you?',
        '잠 때문에 힘든 것이 주변 사람들 눈에도 보이나요?'
      ],
      ['Does your sleep weigh on your mind?', '잠 문제가 마음을 무겁게 하나요?'],
      ['Does poor sleep get in the way of your day?', '잠을 못 자서 낮 생활에 지장이 있나요?']
    )
  ],
  bands: [
    band(
      0,
      7,
      ['None', '해당 없음'],
      [
        'Your answers don’t point to insomnia. A steady time for getting up helps keep it that way.',
        '불면을 가리키는 결과가 아니에요. 일정한 시간에 일어나면 좋은 잠을 지키는 데 도움이 돼요.'
      ]
    ),
    band(
      8,
      14,
      ['Subthreshold', '경계 수준'],
      [
        'Your sleep is giving you some trouble. It is easiest to mend early, so it’s worth talking with the center.',
        '잠에 다소 어려움이 있어요. 초기에 바로잡기가 가장 쉬우니 센터와 이야기해 보세요.'
      ]
    ),
    band(
      15,
      21,
      ['Moderate', '중간'],
      [
        'Poor sleep seems to be affecting your days. There are treatments that work. Please talk with the center or a doctor.',
        '잠 문제가 낮 생활에도 영향을 주는 것 같아요. 효과 있는 치료가 있으니 센터나 의사와 이야기해 주세요.'
      ]
    ),
    band(
      22,
      28,
      ['Severe', '심함'],
      [
        'Your nights sound very hard. Please contact the center or a doctor soon.',
        '밤이 무척 힘드신 것 같아요. 곧 센터나 의사에게 연락해 주세요.'
      ]
    )
  ]
};
