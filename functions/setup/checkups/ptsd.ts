import { asking, band, both, counting, oneMonth } from './parts';

const noOrYes = counting(['No', '아니요'], ['Yes', '예']);

export const ptsd = {
  type: 'ptsd',
  title: both('Post-traumatic stress', '외상 후 스트레스'),
  timeFrame: oneMonth,
  intro: both(
    'You won’t be asked what happened, and you can stop at any time.',
    '어떤 일이었는지는 묻지 않아요. 언제든 멈춰도 괜찮아요.'
  ),
  scale: 'PC-PTSD-5 (Prins 2016)',
  items: [
    {
      text: both(
        'At any time in your life, have you lived through or seen something terrifying, such as violence, a bad accident or a disaster?',
        '살면서 폭력, 큰 사고, 재난처럼 몹시 두려운 일을 겪거나 본 적이 있나요?'
      ),
      options: noOrYes,
      unscored: true,
      zeroSkips: 5
    },
    ...asking(
      noOrYes,
      [
        'Did it come back to you in bad dreams or unwanted memories?',
        '그 일이 나쁜 꿈이나 원치 않는 기억으로 되돌아왔나요?'
      ],
      [
        'Did you work to keep away from anything that brings it to mind?',
        '그 일을 떠올리게 하는 것을 멀리하려고 애썼나요?'
      ],
      ['Were you always braced for danger, or quick to jump?', '늘 위험에 대비해 긴장하거나 작은 일에도 움찔했나요?'],
      [
        'Did you feel blank inside, or far away from people and life?',
        '마음이 텅 비거나 사람과 일상에서 멀어진 느낌이었나요?'
      ],
      ['Did you keep holding it against yourself or someone else?', '그 일을 두고 나 자신이나 누군가를 계속 탓했나요?']
    )
  ],
  bands: [
    band(
      0,
      2,
      ['Unlikely', '가능성 낮음'],
      [
        'Your answers don’t point to post-traumatic stress. If something still troubles you, you are welcome to talk about it.',
        '외상 후 스트레스를 가리키는 결과가 아니에요. 그래도 마음에 걸리는 일이 있다면 언제든 이야기해 주세요.'
      ]
    ),
    band(
      3,
      5,
      ['Possible', '가능성 있음'],
      [
        'What happened may still be affecting you. That is a common response, and there is help for it. Please talk with the center or a doctor.',
        '그 일이 아직 영향을 주고 있을 수 있어요. 흔한 반응이고 도움받을 방법도 있으니 센터나 의사와 이야기해 주세요.'
      ]
    )
  ]
};
