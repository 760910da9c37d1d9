import { asking, band, both, howManyDays, twoWeeks } from './parts';

export const depression = {
  type: 'depression',
  title: both('Depression', '우울'),
  timeFrame: twoWeeks,
  intro: both(
    'Think of the past two weeks. On how many days was each of these true?',
    '지난 2주를 떠올려 보세요. 다음과 같은 날이 얼마나 있었나요?'
  ),
  scale: 'PHQ-9 (Kroenke 2001)',
  clearChange: 6,
  items: [
    ...asking(
      howManyDays,
      ['Things I usually enjoy did nothing for me.', '평소 즐기던 일에도 마음이 움직이지 않았어요.'],
      ['My mood was low, or the future looked dark.', '마음이 무겁거나 앞날이 어둡게 보였어요.'],
      ['My sleep was off: too little, broken, or too much.', '잠이 모자라거나, 자꾸 깨거나, 지나치게 길었어요.'],
      ['I was worn out and running on empty.', '지쳐서 힘이 바닥난 것 같았어요.'],
      ['I ate much less or much more than I normally do.', '먹는 양이 평소보다 크게 줄거나 늘었어요.'],
      ['I thought poorly of myself, as if I were a disappointment.', '내가 보잘것없고 실망스러운 사람처럼 여겨졌어요.'],
      ['My mind would not stay on what was in front of me.', '눈앞의 일에 마음을 붙들어 두기 어려웠어요.'],
      [
        'I was so slowed down, or so unsettled, that others might have seen it.',
        '남의 눈에 띌 만큼 굼뜨거나 몸을 가만두지 못했어요.'
      ]
    ),
    {
      text: both('I thought about dying, or about harming myself.', '죽음이나 나를 다치게 하는 일을 생각했어요.'),
      options: howManyDays,
      crisis: true
    }
  ],
  bands: [
    band(
      0,
      4,
      ['Minimal', '거의 없음'],
      [
        'Your total shows few signs of depression. You can check again whenever things change.',
        '총점으로는 우울의 신호가 적어요. 달라진 점이 느껴지면 언제든 다시 확인해 보세요.'
      ]
    ),
    band(
      5,
      9,
      ['Mild', '가벼움'],
      [
        'Your answers show some low mood. Rest, daylight and company often help. Check again in two weeks.',
        '기분이 조금 가라앉아 있어요. 휴식과 햇빛, 사람들과의 시간이 도움이 되곤 해요. 2주 뒤에 다시 확인해 보세요.'
      ]
    ),
    band(
      10,
      14,
      ['Moderate', '중간'],
      [
        'Low mood seems to be weighing on your days. Talking with the center or a doctor is a good next step.',
        '가라앉은 기분이 일상을 누르고 있는 것 같아요. 센터나 의사와 이야기해 보면 좋겠어요.'
      ]
    ),
    band(
      15,
      19,
      ['Moderately severe', '다소 심함'],
      [
        'You have been carrying a lot. Depression can be treated, so please talk with the center or a doctor soon.',
        '그동안 많이 힘드셨겠어요. 우울은 치료할 수 있으니 가까운 시일 안에 센터나 의사와 이야기해 주세요.'
      ]
    ),
    band(
      20,
      27,
      ['Severe', '심함'],
      [
        'Things sound very hard right now, and you deserve support. Please contact the center or a doctor as soon as you can.',
        '지금 무척 힘든 때를 지나고 계신 것 같아요. 되도록 빨리 센터나 의사에게 연락해 도움을 받으세요.'
      ]
    )
  ]
};
