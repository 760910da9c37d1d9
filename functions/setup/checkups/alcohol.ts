import { asking, band, both, counting } from './parts';

const occasions = counting(
  ['Never', '마시지 않아요'],
  ['Up to once a month', '많아야 한 달에 한 번'],
  ['2–4 times a month', '한 달에 2–4번'],
  ['2–3 times a week', '일주일에 2–3번'],
  ['At least 4 times a week', '일주일에 4번 이상']
);

const drinks = counting(
  ['1–2', '1–2잔'],
  ['3–4', '3–4잔'],
  ['5–6', '5–6잔'],
  ['7–9', '7–9잔'],
  ['At least 10', '10잔 이상']
);

const often = counting(
  ['Never', '없었어요'],
  ['Not every month', '매달은 아니에요'],
  ['About once a month', '한 달에 한 번쯤'],
  ['About once a week', '일주일에 한 번쯤'],
  ['About every day', '매일이다시피']
);

const ever = counting(
  ['No', '아니요'],
  ['Yes, more than a year ago', '예, 1년도 더 전에요'],
  ['Yes, within the past year', '예, 최근 1년 안에요']
).map(({ label, value }) => ({ label, value: value * 2 }));

export const alcohol = {
  type: 'alcohol',
  title: both('Alcohol use', '음주'),
  timeFrame: both('Past year', '지난 1년'),
  intro: both(
    'One drink holds about 10 g of alcohol: 250 ml of beer, 100 ml of wine, or a glass and a half of soju.',
    '한 잔은 알코올 약 10g이에요. 맥주 250ml, 와인 100ml, 소주잔으로 한 잔 반 정도예요.'
  ),
  scale: 'AUDIT (Saunders 1993)',
  items: [
    { text: both('How regularly do you drink?', '술을 드시는 날이 얼마나 되나요?'), options: occasions, zeroSkips: 7 },
    ...asking(drinks, ['When you drink, what is your usual number of drinks?', '마시는 날에는 대개 몇 잔쯤 되나요?']),
    ...asking(
      often,
      ['How often does one sitting reach six drinks?', '한자리에서 여섯 잔을 채우는 일이 얼마나 되나요?'],
      ['How often did you mean to stop, and keep drinking?', '그만 마시려 했는데 계속 마신 일이 얼마나 되나요?'],
      ['How often did drinking leave your duties undone?', '술 때문에 맡은 일을 놓친 적이 얼마나 되나요?'],
      [
        'How often did the morning after begin with another drink?',
        '많이 마신 다음 날을 술로 시작한 적이 얼마나 되나요?'
      ],
      ['How often did you feel bad about having drunk?', '마신 것이 마음에 걸린 적이 얼마나 되나요?'],
      ['How often did drinking leave a gap in your memory?', '술 때문에 기억이 끊긴 적이 얼마나 되나요?']
    ),
    ...asking(
      ever,
      [
        'Did your drinking ever lead to anyone getting hurt, you included?',
        '내 음주로 나를 포함해 누군가 다친 일이 있나요?'
      ],
      [
        'Did anyone ever tell you they were worried about how you drink?',
        '누군가 내 술 습관이 걱정된다고 말한 일이 있나요?'
      ]
    )
  ],
  bands: [
    band(
      0,
      7,
      ['Low risk', '낮은 위험'],
      [
        'Your drinking looks low in risk. The threshold is lower for women and older people, so a score near 7 may still be worth a talk.',
        '위험이 낮은 수준이에요. 여성과 고령자는 기준이 더 낮으니, 7점에 가깝다면 한번 상담해 보세요.'
      ]
    ),
    band(
      8,
      15,
      ['Hazardous', '위험 음주'],
      [
        'Drinking this way can harm your health over time. Days without alcohol are a good start, and the center can help.',
        '이렇게 계속 마시면 건강을 해칠 수 있어요. 술 없는 날부터 만들어 보세요. 센터가 도울 수 있어요.'
      ]
    ),
    band(
      16,
      19,
      ['Harmful', '해로운 음주'],
      [
        'Alcohol may already be doing you harm. Please talk with the center or a doctor. Nobody will judge you.',
        '술이 이미 해를 끼치고 있을 수 있어요. 센터나 의사와 이야기해 주세요. 아무도 탓하지 않아요.'
      ]
    ),
    band(
      20,
      40,
      ['Possible dependence', '의존 가능성'],
      [
        'Your body may have come to rely on alcohol. Stopping suddenly can be unsafe, so please see a doctor or contact the center first.',
        '몸이 술에 기대게 되었을 수 있어요. 갑자기 끊으면 위험할 수 있으니 먼저 의사나 센터와 상의해 주세요.'
      ]
    )
  ]
};
