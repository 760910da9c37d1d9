import { asking, band, both, counting, howMuch } from './parts';

const attacks = counting(
  ['None, not even a small one', '작은 것도 없었어요'],
  ['Only small ones, one a day at most', '작은 것만, 많아야 하루 한 번'],
  ['One or two full ones, or several small ones a day', '큰 것 한두 번, 또는 작은 것이 하루 여러 번'],
  ['Three or more full ones, up to about one a day', '큰 것 세 번 이상, 많아야 하루 한 번꼴'],
  ['Full ones more than once a day, on most days', '대부분의 날에 큰 것이 하루 두 번 이상']
);

const distress = counting(
  ['Not upsetting, or I had none', '괴롭지 않았거나 발작이 없었어요'],
  ['A little upsetting', '조금 괴로웠어요'],
  ['Upsetting, but I could cope', '괴로웠지만 견딜 만했어요'],
  ['Very upsetting', '많이 괴로웠어요'],
  ['Overwhelming', '감당할 수 없었어요']
);

const share = counting(
  ['At no time', '없었어요'],
  ['Now and then', '이따금'],
  ['Quite often', '꽤 자주'],
  ['Much of the time', '대부분'],
  ['All the time, or close to it', '늘이다시피']
);

export const panic = {
  type: 'panic',
  title: both('Panic', '공황'),
  timeFrame: both('Past week', '지난 1주'),
  intro: both(
    'A panic attack is a sudden wave of fear that peaks within minutes. A full one brings four or more signs, such as a pounding heart, short breath, dizziness, shaking or a fear of dying. A small one brings fewer.',
    '공황 발작은 몇 분 만에 절정에 이르는 갑작스러운 공포예요. 큰 발작에는 심장 두근거림, 숨 가쁨, 어지러움, 떨림, 죽을 것 같은 두려움 같은 증상이 네 가지 이상 따르고, 작은 발작에는 그보다 적게 따라요.'
  ),
  scale: 'PDSS-SR (Houck 2002; Furukawa 2009)',
  items: [
    ...asking(attacks, ['How many attacks came this week?', '이번 주에 발작이 몇 번 찾아왔나요?']),
    ...asking(distress, ['What were they like while they lasted?', '발작이 이어지는 동안 어땠나요?']),
    ...asking(
      share,
      ['How often were you afraid of the next one?', '또 올까 봐 두려운 때가 얼마나 있었나요?'],
      [
        'How often did you stay away from places, such as crowds or buses, in case of an attack?',
        '발작이 올까 봐 붐비는 곳이나 버스 같은 장소를 피한 때가 얼마나 있었나요?'
      ],
      [
        'How often did you skip things that stir up your body, such as exercise or coffee?',
        '운동이나 커피처럼 몸을 자극하는 일을 거른 때가 얼마나 있었나요?'
      ]
    ),
    ...asking(
      howMuch,
      ['Did all this get in the way of work, study or housework?', '이 때문에 일이나 공부, 집안일에 지장이 있었나요?'],
      ['Did it get in the way of time with other people?', '사람들과 어울리는 데 지장이 있었나요?']
    )
  ],
  bands: [
    band(
      0,
      1,
      ['None', '해당 없음'],
      ['Your answers don’t point to panic this week.', '이번 주에는 공황을 가리키는 결과가 아니에요.']
    ),
    band(
      2,
      5,
      ['Borderline', '경계 수준'],
      [
        'There are a few signs of panic. Attacks are frightening, and they pass. Slow breathing can help.',
        '공황의 신호가 조금 있어요. 발작은 무섭지만 지나가요. 천천히 숨 쉬는 것이 도움이 될 수 있어요.'
      ]
    ),
    band(
      6,
      9,
      ['Slight', '가벼움'],
      [
        'Panic is starting to affect your week. Help works best early, so it’s worth talking with the center.',
        '공황이 생활에 영향을 주기 시작했어요. 일찍 도움받을수록 좋으니 센터와 이야기해 보세요.'
      ]
    ),
    band(
      10,
      13,
      ['Moderate', '중간'],
      [
        'Panic seems to be narrowing what you do. It responds well to treatment. Please talk with the center or a doctor.',
        '공황 때문에 생활이 좁아지고 있는 것 같아요. 치료가 잘 되는 편이니 센터나 의사와 이야기해 주세요.'
      ]
    ),
    band(
      14,
      28,
      ['Marked', '뚜렷함'],
      [
        'Panic is taking a lot from you, and you needn’t face it alone. Please contact the center or a doctor soon.',
        '공황으로 많이 힘드신 것 같아요. 혼자 견디지 말고 곧 센터나 의사에게 연락해 주세요.'
      ]
    )
  ]
};
