export const challenge = {
  invite: 'What helps you when stress builds?',
  show: 'Show',
  filters: {
    all: 'All',
    mine: 'Mine',
    exercise: 'Exercise',
    rest: 'Rest',
    talk: 'Talk',
    hobby: 'Hobby',
    mindfulness: 'Mindfulness',
    other: 'Other'
  },
  empty: 'No posts here yet',
  emptyText: 'Something small that helps you may help a neighbour too.',
  newPost: 'New post',
  editPost: 'Edit post',
  post: 'Post',
  category: 'Category',
  text: 'What helps you',
  placeholder: 'A sentence or two is plenty.',
  postedAs: 'Others see you only as {{name}}.',
  you: '{{name}} (you)',
  cheer: 'Cheer',
  cheers_one: '{{count}} cheer',
  cheers_other: '{{count}} cheers',
  cheerLabel: 'Cheer, {{total}} so far',
  optionsFor: 'Options for the post by {{name}}',
  askDelete: {
    title: 'Delete this post?',
    text: 'Its cheers go with it.'
  },
  deleted: 'Post deleted.',
  report: 'Report',
  askReason: {
    title: 'What is the concern?',
    text: 'Staff will look in working hours. The author won’t know who reported it.'
  },
  reasons: {
    worried: 'I’m worried about this person',
    unkind: 'Unkind or hateful',
    unsafe: 'Unsafe advice',
    personal: 'Personal information',
    spam: 'Spam or advertising'
  },
  reported: 'Thank you. Staff will take a look.',
  block: 'Block this alias',
  askBlock: {
    title: 'Block this alias?',
    text: 'You won’t see their posts, and they won’t be told. You can undo it under Blocked aliases.'
  },
  blocked: 'Blocked aliases',
  unblock: 'Unblock',
  nobodyBlocked: 'Nobody is blocked',
  nobodyBlockedText: 'You can block an alias from the menu on any post.',
  fate: {
    held: 'Only you and staff can see this until someone at the center has read it.',
    hidden: 'Some readers raised a concern, so this is hidden until staff have read it.',
    removed: 'Staff took this down under the community rules.'
  },
  held: {
    title: 'Thank you for writing',
    text: 'Someone at the center will read your post before it appears, in working hours. You can find it under Mine. If things are hard right now, please don’t wait for that.'
  },
  rulesTitle: 'Community rules',
  rules: {
    kind: {
      title: 'Be kind',
      detail: 'No insults, hate or harassment of any sort.'
    },
    private: {
      title: 'Stay anonymous',
      detail: 'No names, phone numbers, links or advertising.'
    },
    safe: {
      title: 'Keep it safe',
      detail: 'Share what helps you. Leave out medical advice and details of harm.'
    },
    unwatched: {
      title: 'Not for emergencies',
      detail: 'Staff read posts only in working hours. Get help now is always there.'
    }
  },
  enforcement: 'Staff remove posts that break these rules, and may turn off posting for their author.',
  accept: 'I agree',
  qualities: {
    gentle: 'Gentle',
    quiet: 'Quiet',
    warm: 'Warm',
    brave: 'Brave',
    sunny: 'Sunny',
    cosy: 'Cosy',
    kind: 'Kind',
    steady: 'Steady',
    bright: 'Bright',
    curious: 'Curious'
  },
  creatures: {
    otter: 'Otter',
    crane: 'Crane',
    deer: 'Deer',
    magpie: 'Magpie',
    rabbit: 'Rabbit',
    turtle: 'Turtle',
    whale: 'Whale',
    sparrow: 'Sparrow',
    bear: 'Bear',
    squirrel: 'Squirrel'
  }
};
