/** The three parts of a profile that a date decides from, in the order in which the app asks for them. */
export const STORY = [
  {
    section: 'hobbies',
    icon: 'sparkles',
    title: 'Hobbies',
    ask: 'Add your hobbies',
    why: 'We pair you first with people who share them.',
  },
  {
    section: 'whatMatters',
    icon: 'heart',
    title: 'What matters to me',
    ask: 'Say what matters to you',
    why: "It's the first thing a date reads about you.",
  },
  {
    section: 'prompts',
    icon: 'chatbubble',
    title: 'Prompts',
    ask: 'Answer a prompt',
    why: 'Give a date something to ask you about.',
  },
] as const;

export type StoryPart = (typeof STORY)[number];
