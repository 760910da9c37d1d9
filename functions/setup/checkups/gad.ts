import { asking, band, both, howManyDays, twoWeeks } from './parts';

export const gad = {
  type: 'gad',
  title: both('Anxiety', '불안'),
  timeFrame: twoWeeks,
  intro: both(
    'This is about everyday worry. On how many days in the past two weeks was each of these true?',
    '일상의 걱정에 관한 질문이에요. 지난 2주 동안 다음과 같은 날이 얼마나 있었나요?'
  ),
  scale: 'GAD-7 (Spitzer 2006)',
  clearChange: 4,
  items: asking(
    howManyDays,
    ['My nerves were wound tight.', '신경이 팽팽하게 곤두서 있었어요.'],
    ['Once a worry began, I could not switch it off.', '걱정이 한번 시작되면 끊어 낼 수 없었어요.'],
    ['My worries spread from one subject to the next.', '걱정이 이 일에서 저 일로 번져 갔어요.'],
    ['I could not unwind, even with time to rest.', '쉴 틈이 있어도 긴장이 풀리지 않았어요.'],
    ['I had to keep moving and could not settle.', '자꾸 몸을 움직이게 되고 진정이 안 됐어요.'],
    ['Small things made me lose my temper.', '사소한 일에도 욱했어요.'],
    ['I had a sense of dread about what was coming.', '앞으로 닥칠 일이 막연히 무서웠어요.']
  ),
  bands: [
    band(
      0,
      4,
      ['Minimal', '거의 없음'],
      [
        'Your answers show few signs of anxiety. Some worry is part of everyone’s life.',
        '불안의 신호가 적어요. 어느 정도의 걱정은 누구에게나 있어요.'
      ]
    ),
    band(
      5,
      9,
      ['Mild', '가벼움'],
      [
        'Worry is showing up now and then. Slow breathing, movement and less caffeine can ease it.',
        '걱정이 이따금 찾아오고 있어요. 천천히 숨 쉬고, 몸을 움직이고, 카페인을 줄이면 도움이 될 수 있어요.'
      ]
    ),
    band(
      10,
      14,
      ['Moderate', '중간'],
      [
        'Worry seems to take up a good part of your days. Talking with the center or a doctor could help.',
        '걱정이 하루의 많은 부분을 차지하는 것 같아요. 센터나 의사와 이야기하면 도움이 될 수 있어요.'
      ]
    ),
    band(
      15,
      21,
      ['Severe', '심함'],
      [
        'Living with this much worry is exhausting, and it can get better. Please contact the center or a doctor soon.',
        '이만한 걱정을 안고 지내는 건 지치는 일이에요. 나아질 수 있으니 곧 센터나 의사에게 연락해 주세요.'
      ]
    )
  ]
};
