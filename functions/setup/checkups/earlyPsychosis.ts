import { asking, band, both, counting, oneMonth } from './parts';

export const earlyPsychosis = {
  type: 'early_psychosis',
  title: both('Early psychosis', '조기 정신증'),
  timeFrame: oneMonth,
  intro: both(
    'Many people have some of these experiences. Leave out any that came only with alcohol or drugs.',
    '많은 사람이 이런 경험을 몇 가지씩 해요. 술이나 약물 때문에 생긴 경험은 빼고 답해 주세요.'
  ),
  scale: 'PQ-16 (Ising 2012)',
  items: asking(
    counting(['Not true for me', '그렇지 않아요'], ['True for me', '그래요']),
    ['What once drew me in now leaves me cold.', '예전에 끌리던 것들이 이제는 시들해요.'],
    ['New moments often feel like a replay.', '처음 겪는 순간이 자주 되풀이처럼 느껴져요.'],
    ['I pick up smells or tastes that nobody else does.', '나만 느끼는 냄새나 맛이 있어요.'],
    ['Odd noises, like knocks or buzzing, keep reaching my ears.', '두드리거나 윙윙대는 낯선 소리가 자꾸 들려요.'],
    ['At times I can’t tell whether something truly happened.', '어떤 일이 정말 있었는지 가늠이 안 될 때가 있어요.'],
    [
      'A face, mine or another’s, has seemed to shift as I watched.',
      '보고 있는 사이 내 얼굴이나 남의 얼굴이 달라지는 듯했어요.'
    ],
    ['Being with someone new makes me intensely uneasy.', '낯선 사람과 있으면 견디기 힘들 만큼 불안해요.'],
    ['Sights have appeared to me that were there for nobody else.', '나에게만 보이는 것이 나타난 적이 있어요.'],
    ['Some of my thoughts are so loud that they are close to sound.', '어떤 생각은 너무 커서 소리에 가까워요.'],
    [
      'Ordinary things, like signs or adverts, seem to carry messages for me.',
      '간판이나 광고 같은 평범한 것이 내게 보내는 신호 같아요.'
    ],
    ['My thinking sometimes seems to be out of my hands.', '생각이 내 손을 벗어난 듯할 때가 있어요.'],
    ['Far-off sounds that I would usually miss grab my attention.', '평소라면 지나칠 먼 소리에 정신을 빼앗겨요.'],
    [
      'Voices or whispers have reached me when nobody was speaking.',
      '아무도 말하지 않는데 목소리나 속삭임이 들린 적이 있어요.'
    ],
    ['It often seems that people mean me harm.', '사람들이 나를 해치려는 것 같을 때가 많아요.'],
    ['I have felt a presence beside me when I was alone.', '혼자인데 곁에 누가 있는 기척을 느낀 적이 있어요.'],
    ['Some part of my body no longer feels or works like mine.', '몸의 어딘가가 예전의 내 몸 같지 않아요.']
  ),
  bands: [
    band(
      0,
      5,
      ['Few', '적음'],
      [
        'You have few of these experiences. If any of them troubles you, you are welcome to talk about it.',
        '이런 경험이 적은 편이에요. 그중 마음에 걸리는 것이 있다면 언제든 이야기해 주세요.'
      ]
    ),
    band(
      6,
      16,
      ['Worth a conversation', '상담 권유'],
      [
        'Most people with this score do not have psychosis. Stress and poor sleep can bring the same experiences. A conversation with the center can help make sense of them.',
        '이 점수가 나온 사람 대부분은 정신증이 아니에요. 스트레스나 수면 부족으로도 같은 경험을 할 수 있어요. 센터와 이야기하며 함께 살펴보세요.'
      ]
    )
  ]
};
