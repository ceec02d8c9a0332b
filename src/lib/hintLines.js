// No line may invite a drink, claim that water or food sobers anyone, or mention driving.
// `{wait}` is the time to green.
export const HINT_LINES = {
  supportive: {
    start: [
      'Wheels up! I’ll mind the pace, you mind the fun.',
      'No rush at all. The night is yours.',
    ],
    green: [
      'Smooth flying. You’re right where you planned.',
      'Lovely pace. I might even purr.',
      'All calm up here. Enjoy the company.',
    ],
    needsWater: [
      'Nicely paced. How about a glass of water?',
      'Still on course. A water would go down well.',
    ],
    nearLimit: [
      'Your limit is close. A good time to wind down.',
      'Nearly at your limit. You’ve flown this well.',
    ],
    pastPlannedEnd: [
      'It’s past the time you planned. Ready to land?',
      'This is when you meant to finish. Shall we?',
    ],
    yellow: [
      'A touch ahead. {wait} and we’re green again.',
      'Easy does it. A short pause will do.',
      'Nearly back on course. Tell someone a story.',
    ],
    red: [
      'A bit ahead of the plan. Let’s sit this round out.',
      'Time for a proper break. I’ll wait with you.',
      'No harm in a pause. Something soft for now?',
    ],
    overLimit: [
      'That’s past your limit. Stopping now still counts.',
      'Thanks for being honest. Let’s call it there.',
      'Soft drinks from here, and stay near friends.',
    ],
    inactive: ['It’s gone quiet, so I stopped the reminders and had a nap.'],
  },
  neutral: {
    start: ['Event running. No alcohol logged.', 'Nothing alcoholic logged so far.'],
    green: ['You are within your pace.', 'Your total is within the plan.', 'The light is green.'],
    needsWater: [
      'On pace. Several drinks since any water.',
      'Within your pace. No water logged lately.',
    ],
    nearLimit: ['On pace, and close to your limit.', 'Most of your limit is used.'],
    pastPlannedEnd: ['Your planned end has passed.'],
    yellow: [
      'Slightly ahead of your pace. Green in {wait}.',
      'The light is yellow for another {wait}.',
    ],
    red: [
      'You are ahead of your pace. Green in {wait}.',
      'A break of {wait} returns you to your pace.',
    ],
    overLimit: ['You have passed the limit you set.', 'Your total is above your limit.'],
    inactive: ['No activity for hours. Reminders have stopped.'],
  },
  shaming: {
    start: ['A clean record. Let’s see how long that lasts.', 'I’m watching. I’m always watching.'],
    green: [
      'On pace. I’m as surprised as you are.',
      'Adequate. Don’t expect a purr.',
      'Look at you, following your own plan.',
    ],
    needsWater: [
      'Water exists, you know. It comes in glasses.',
      'Even I drink water, and I hate the stuff.',
    ],
    nearLimit: [
      'That’s your limit up ahead. It isn’t a target.',
      'Your limit called. It says you’re very close.',
    ],
    pastPlannedEnd: [
      'You said you’d be done by now. I wrote it down.',
      'Past home time, and my bowl won’t fill itself.',
    ],
    yellow: [
      'Yellow. As in, slow down. {wait}, please.',
      'I can sit still for {wait}. Can you?',
      'Ahead of plan, and not in the good way.',
    ],
    red: [
      'Another one? I have nine lives. You don’t.',
      'Put it down, or I knock it off the table.',
      'It’s a pace, not a race. Sit. {wait}.',
    ],
    overLimit: [
      'So the limit was decorative. Stop here.',
      'You set one number. One. We’re done now.',
      'Over the limit. This is my disappointed face.',
    ],
    inactive: ['Forgot about me, did you? Land the plane.'],
  },
};
