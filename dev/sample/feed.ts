import type { Profile } from '@/domain/account';
import type { Category } from '@/domain/challenge';
import { HOUR } from '@/domain/time';
import { cheers, db } from '@/functions/lib/db';
import { reactionId, writeReview } from '@/functions/lib/reviews';

import { makePerson, makePost } from './making';

const NEIGHBOURS = [
  ['Do-yun Kang', 'sunny-magpie-318'],
  ['Su-bin Oh', 'cosy-bear-77'],
  ['임하준', 'steady-turtle-905'],
  ['Linh Nguyen', 'brave-sparrow-26'],
  ['Ye-jin Shin', 'gentle-whale-451']
] as const;

const POSTS: [Category, string][] = [
  ['exercise', 'I get off the bus two stops early. By the time I’m home, work has mostly fallen out of my pockets.'],
  [
    'mindfulness',
    'When my chest gets tight I look for five blue things. It sounds silly, and it works more often than not.'
  ],
  ['talk', 'My friend and I send each other one honest sentence every night. No advice allowed.'],
  ['rest', 'Twenty minutes flat on the warm floor with the lights off. No phone, no goal.'],
  ['hobby', '퇴근하고 화분에 물을 줘요. 새잎이 하나 나면 일주일이 괜찮아져요.'],
  ['other', 'I write tomorrow’s worries on a card and leave it by the door. They can wait there.'],
  [
    'exercise',
    'Joined the 6 a.m. stretching group in the park. I’m the youngest by thirty years and they bring me tangerines.'
  ],
  ['hobby', 'Learning the ukulele, badly. It’s hard to brood while hunting for a G chord.']
];

export const makeFeed = async (member: Profile) => {
  const neighbours = await Promise.all(
    NEIGHBOURS.map(([name, alias], index) => makePerson(name, `neighbour${index + 1}@example.com`, { alias }))
  );
  const authorAt = (index: number) => neighbours[index % (neighbours.length + 1)] ?? member;

  for (const [index, [category, text]] of POSTS.entries()) {
    const fans = neighbours.slice((index * 2) % neighbours.length);
    const { id: postId, createdAt } = await makePost(authorAt(index), text, {
      category,
      cheerCount: fans.length,
      createdAt: Date.now() - (2 + index * 9) * HOUR
    });
    for (const { id: userId } of fans)
      await cheers.doc(reactionId(postId, userId)).set({ postId, userId, createdAt, postCreatedAt: createdAt });
  }

  const held = await makePost(authorAt(1), 'These rain sounds help me sleep: www.example.com/rain', {
    category: 'rest',
    status: 'hidden',
    heldFor: 'link',
    createdAt: Date.now() - 4 * HOUR
  });
  await db.runTransaction((transaction) => Promise.resolve(writeReview(transaction, held, [])));
};
