import { createWorkspaceRecord, deriveId } from '../common';
import type { Skill, SkillSection } from '../skills/skill';
import type { TemplateId } from './fieldDef';

interface StarterSkill extends Pick<Skill, 'name' | 'prompt' | 'outputFormat'> {
  /** What a server without a language model reports while `prompt` is unchanged. */
  sections?: SkillSection[];
}

export const FOLLOW_UP_EMAIL_SKILL: StarterSkill = {
  name: 'Follow-up e-mail',
  prompt: 'Draft a follow-up e-mail with what we agreed and the next steps.',
  outputFormat: 'markdown',
};

export const QUIZ_SKILL: StarterSkill = {
  name: 'Quiz',
  prompt: 'Make a fill-the-gap quiz on the key terms and figures, with the answers.',
  outputFormat: 'list',
};

const STARTER_SKILLS: Record<TemplateId, StarterSkill[]> = {
  general: [
    {
      name: 'Needs and objections',
      prompt:
        'List what the client needs or wants, and each concern, objection or problem about price, timing or risk.',
      outputFormat: 'list',
      sections: [
        { heading: 'Needs', topic: 'needs' },
        { heading: 'Objections', topic: 'concerns' },
        { heading: 'Price', topic: 'money' },
      ],
    },
    {
      name: 'Next steps',
      prompt: 'What was agreed or promised, who will send, call or prepare what, and by which deadline?',
      outputFormat: 'table',
      sections: [
        { heading: 'Agreed', topic: 'decisions' },
        { heading: 'To do', topic: 'todos' },
      ],
    },
    FOLLOW_UP_EMAIL_SKILL,
  ],
  real_estate: [
    {
      name: 'Buyer requirements',
      prompt:
        'List the budget, areas, property type, bedrooms, must-have features, mortgage and move-in date that the client wants.',
      outputFormat: 'list',
      sections: [
        { heading: 'Requirements', topic: 'needs' },
        { heading: 'Money', topic: 'money' },
        { heading: 'Property', keywords: 'bedroom mortgage neighbourhood area' },
      ],
    },
    {
      name: 'Viewing feedback',
      prompt:
        'What did the client like, love, dislike or worry about: price, rooms, kitchen, garden, condition, noise and location?',
      outputFormat: 'table',
      sections: [
        { heading: 'Liked', topic: 'likes' },
        { heading: 'Concerns', topic: 'concerns' },
        {
          heading: 'About the property',
          keywords: 'room bedroom kitchen bathroom garden roof ceiling boiler damp noise location',
        },
      ],
    },
    {
      name: 'Offer terms',
      prompt:
        'Summarise the offer: price, deposit, mortgage, survey, conditions, what is included and the completion date.',
      outputFormat: 'markdown',
      sections: [
        { heading: 'Money', topic: 'money' },
        { heading: 'Terms', keywords: 'offer survey conditions included completion exchange chain' },
        { heading: 'Agreed', topic: 'decisions' },
        { heading: 'Next steps', topic: 'todos' },
      ],
    },
    FOLLOW_UP_EMAIL_SKILL,
  ],
  education: [
    {
      name: 'Lesson report',
      prompt:
        'Summarise the lesson for a parent: topics covered, progress, what the student understood and what was difficult.',
      outputFormat: 'markdown',
      sections: [
        { heading: 'What was explained', topic: 'definitions' },
        { heading: 'What was difficult', topic: 'concerns' },
        { heading: 'Progress', keywords: 'progress improved mastered confident mistake' },
        { heading: 'Also covered', topic: 'keyPoints' },
        { heading: 'Homework', topic: 'todos' },
      ],
    },
    {
      name: 'Homework',
      prompt: 'List the homework, exercises, reading and practice that were set, with pages and due dates.',
      outputFormat: 'list',
      sections: [
        { heading: 'Homework', topic: 'todos' },
        { heading: 'Also mentioned', keywords: 'homework exercise worksheet essay practise' },
      ],
    },
    {
      name: 'Key terms',
      prompt: 'Collect each term, definition, rule and formula that was explained, with what it means.',
      outputFormat: 'table',
      sections: [
        { heading: 'Definition', topic: 'definitions' },
        { heading: 'Rule', keywords: 'rule formula theorem equation' },
      ],
    },
    QUIZ_SKILL,
  ],
  retail: [
    {
      name: 'Order details',
      prompt:
        'Collect each item ordered with its quantity, size, colour, price, discount and delivery or pickup date.',
      outputFormat: 'table',
      sections: [
        { heading: 'Price', topic: 'money' },
        { heading: 'Quantity', topic: 'figures' },
        { heading: 'Item', keywords: 'order size colour' },
        { heading: 'Delivery', keywords: 'deliver delivery pickup collect shipping' },
        { heading: 'To do', topic: 'todos' },
      ],
    },
    {
      name: 'Customer preferences',
      prompt:
        'List the brands, styles, sizes, colours and budget that the customer likes, prefers or dislikes.',
      outputFormat: 'list',
      sections: [
        { heading: 'Likes', topic: 'likes' },
        { heading: 'Dislikes', topic: 'concerns' },
        { heading: 'Wants', topic: 'needs' },
        { heading: 'Money', topic: 'money' },
        { heading: 'Style', keywords: 'brand style size colour' },
      ],
    },
    {
      name: 'Returns and complaints',
      prompt:
        'Summarise each complaint, fault or return, and the refund, repair or exchange that was promised.',
      outputFormat: 'markdown',
      sections: [
        { heading: 'Complaints', topic: 'concerns' },
        { heading: 'Faults', keywords: 'fault faulty broken damaged defect leak' },
        { heading: 'What was promised', topic: 'todos' },
        { heading: 'Returns and refunds', keywords: 'return refund repair exchange replace' },
      ],
    },
    FOLLOW_UP_EMAIL_SKILL,
  ],
};

export function findStarterSections(prompt: string): SkillSection[] | undefined {
  return Object.values(STARTER_SKILLS)
    .flat()
    .find((skill) => skill.prompt === prompt)?.sections;
}

/** Ids are deterministic, so two devices that choose the same template create the same records. */
export function createStarterSkills(templateId: TemplateId, userId: string, now: number): Skill[] {
  return STARTER_SKILLS[templateId].map(({ name, prompt, outputFormat }) => ({
    ...createWorkspaceRecord(deriveId('starterSkill', templateId, name), { userId, orgId: null }, now),
    name,
    prompt,
    outputFormat,
  }));
}
