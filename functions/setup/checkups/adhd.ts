import { asking, band, both, counting } from './parts';

export const adhd = {
  type: 'adhd',
  title: both('ADHD', 'ADHD'),
  timeFrame: both('Past 6 months', '지난 6개월'),
  intro: both(
    'This is about attention and restlessness in adults. How often is each of these true?',
    '성인의 주의력과 과잉 행동에 관한 질문이에요. 다음과 같은 일이 얼마나 자주 있나요?'
  ),
  scale: 'ASRS v1.1 screener (Kessler 2007)',
  items: asking(
    counting(
      ['Never', '없어요'],
      ['Seldom', '드물어요'],
      ['Now and then', '이따금 그래요'],
      ['Often', '자주 그래요'],
      ['Most of the time', '대부분 그래요']
    ),
    [
      'I get through the hard part of a job and leave the last bits undone.',
      '어려운 고비는 넘기고도 끝마무리를 남겨 둬요.'
    ],
    ['Work that needs a plan ends up in a muddle.', '계획이 필요한 일이 뒤죽박죽되고 말아요.'],
    ['Things I agreed to do slip my mind.', '하기로 한 일을 깜빡해요.'],
    ['I put off anything that will take hard thinking.', '머리를 많이 써야 하는 일은 뒤로 미뤄요.'],
    ['Sitting for long, my hands or legs keep moving.', '오래 앉아 있으면 손이나 다리가 쉬지 않고 움직여요.'],
    ['Something in me keeps pushing me to be on the go.', '안에서 무언가가 계속 움직이라고 떠미는 것 같아요.']
  ),
  bands: [
    band(0, 9, ['Unlikely', '가능성 낮음'], ['Your answers don’t point to ADHD.', 'ADHD를 가리키는 결과가 아니에요.']),
    band(
      10,
      13,
      ['Below threshold', '기준 미만'],
      [
        'You have some of these difficulties, as many people do. Tiredness and stress can bring them out.',
        '많은 사람이 그렇듯 이런 어려움이 조금 있어요. 피로와 스트레스로도 나타날 수 있어요.'
      ]
    ),
    band(
      14,
      17,
      ['Possible', '가능성 있음'],
      [
        'Your answers could fit ADHD, though anxiety and poor sleep can look the same. The center can help you find out.',
        'ADHD일 수도 있지만 불안이나 수면 부족도 비슷하게 보여요. 센터와 함께 알아보세요.'
      ]
    ),
    band(
      18,
      24,
      ['Likely', '가능성 높음'],
      [
        'Your answers are much like those of adults with ADHD. An assessment in person can tell, and support makes a real difference.',
        'ADHD가 있는 성인의 응답과 많이 비슷해요. 대면 평가로 확인할 수 있고, 도움을 받으면 크게 달라질 수 있어요.'
      ]
    )
  ]
};
