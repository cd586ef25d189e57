export const coach = {
  topCause: 'Top cause of lost keepers',
  'cause.slowShutter': 'Shutter too slow',
  'cause.focusOffHead': 'Focus off the head',
  'cause.other': 'Soft for another reason',
  share: '{frames} of {lost}',
  lostFrames: { one: 'rejected or low-scoring frame', other: 'rejected or low-scoring frames' },
  seeFrames: { one: 'See this frame', other: 'See these frames' },
  tip: 'One thing to work on',
  'subject.flight': '{name} in flight',
  'subject.perched': 'perched {name}',
  'tip.slowShutter':
    'You lost {frames} of {subject} at around {used}. Next time start at {needed}, and let the ISO rise to pay for it.',
  'tip.focusOffHead.flight':
    'The focus point missed the head on {frames} of {subject}. Pick the bird up early with continuous autofocus, and let it lock before you fire.',
  'tip.focusOffHead.perched':
    'The focus point missed the head on {frames} of {subject}. Use eye detection, or put one small focus point on the eye.',
  'tip.other':
    'You lost {frames} of {subject} with no sign of a slow shutter or a stray focus point. Shake and heat haze are the usual causes, so brace the lens and get closer.',
  noCauseTitle: 'Nothing lost to softness',
  noneLost: 'No frame of this trip is rejected or scores under {score}.',
  noneSoft: {
    one: '{count} frame is rejected or low-scoring, but not for being soft.',
    other: '{count} frames are rejected or low-scoring, but none for being soft.',
  },
  speeds: 'Shutter speeds',
  guide: 'The speed a bird needs is a guide. A sharp frame is a good one at any speed.',
  'pose.flight': 'In flight',
  'pose.perched': 'Perched',
  needs: 'Needs {speed}',
  used: 'Median {median}, from {range}',
  usedOne: 'Shot at {speed}',
  noFrames: 'No frames on this trip',
  noSpeeds: 'The camera recorded no speed',
  slower: 'Slower',
  fastEnough: 'Fast enough',
  bar: '{frames} at {speeds}',
  speedRange: '{slowest} to {fastest}',
  slowerAllSharp: {
    one: 'Your slower frame is sharp all the same.',
    other: 'Your {count} slower frames are sharp all the same.',
  },
  slowerSoft: {
    one: 'Your slower frame came out soft.',
    other: '{soft} of your {count} slower frames came out soft.',
  },
  emptyTitle: 'Nothing to coach yet',
  empty: 'Once this trip has scored birds, you’ll see the speeds they need and what to work on.',
} as const;
