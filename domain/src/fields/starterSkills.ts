import { createWorkspaceRecord, deriveId } from '../common';
import type { Skill } from '../skills';
import type { TemplateId } from './fieldDef';

const STARTER_SKILLS: Record<TemplateId, Pick<Skill, 'name' | 'prompt' | 'outputFormat'>[]> = {
  general: [
    {
      name: 'Needs and objections',
      prompt:
        'List what the client needs or wants, and each concern, objection or problem about price, timing or risk.',
      outputFormat: 'list',
    },
    {
      name: 'Next steps',
      prompt: 'What was agreed or promised, who will send, call or prepare what, and by which deadline?',
      outputFormat: 'table',
    },
  ],
  real_estate: [
    {
      name: 'Buyer requirements',
      prompt:
        'List the budget, areas, property type, bedrooms, must-have features, mortgage and move-in date that the client wants.',
      outputFormat: 'list',
    },
    {
      name: 'Viewing feedback',
      prompt:
        'What did the client like, love, dislike or worry about: price, rooms, kitchen, garden, condition, noise and location?',
      outputFormat: 'table',
    },
    {
      name: 'Offer terms',
      prompt:
        'Summarise the offer: price, deposit, mortgage, survey, conditions, what is included and the completion date.',
      outputFormat: 'markdown',
    },
  ],
  education: [
    {
      name: 'Lesson report',
      prompt:
        'Summarise the lesson for a parent: topics covered, progress, what the student understood and what was difficult.',
      outputFormat: 'markdown',
    },
    {
      name: 'Homework',
      prompt: 'List the homework, exercises, reading and practice that were set, with pages and due dates.',
      outputFormat: 'list',
    },
    {
      name: 'Key terms',
      prompt: 'Collect each term, definition, rule and formula that was explained, with what it means.',
      outputFormat: 'table',
    },
  ],
  retail: [
    {
      name: 'Order details',
      prompt:
        'Collect each item ordered with its quantity, size, colour, price, discount and delivery or pickup date.',
      outputFormat: 'table',
    },
    {
      name: 'Customer preferences',
      prompt:
        'List the brands, styles, sizes, colours and budget that the customer likes, prefers or dislikes.',
      outputFormat: 'list',
    },
    {
      name: 'Returns and complaints',
      prompt:
        'Summarise each complaint, fault or return, and the refund, repair or exchange that was promised.',
      outputFormat: 'markdown',
    },
  ],
};

/** Ids are deterministic, so two devices that choose the same template create the same records. */
export function createStarterSkills(templateId: TemplateId, userId: string, now: number): Skill[] {
  return STARTER_SKILLS[templateId].map((skill) => ({
    ...createWorkspaceRecord(deriveId('starterSkill', templateId, skill.name), { userId, orgId: null }, now),
    ...skill,
  }));
}
