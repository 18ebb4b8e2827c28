import type { SkillPlan } from '@cuemark/domain';
import type { ComponentProps } from 'react';
import { Banner } from '../../components';

const BANNER_BY_KIND: Record<SkillPlan['kind'], ComponentProps<typeof Banner>> = {
  report: {
    title: 'Skills find what was said',
    message:
      "Name what to look for, and you get the speakers' own words. Apart from a follow-up e-mail and a quiz, this server can't draft, rewrite or translate.",
  },
  email: {
    title: 'You get a standard follow-up e-mail',
    message:
      "It holds the note's needs, decisions and next steps. This server can't follow instructions about tone, length or other content.",
  },
  quiz: {
    title: 'You get a fill-the-gap quiz',
    message:
      "Up to ten statements from the recording, each with an answer that plays. This server can't write other kinds of question.",
  },
  unsupported: {
    tone: 'warning',
    title: "This server can't write that",
    message:
      "It has no writing model, so this Skill won't run. Name what to find in the recording, or ask for a follow-up e-mail or a quiz.",
  },
};

/** States what a server without a language model will do with the prompt. */
export function SkillPlanBanner({ kind }: Pick<SkillPlan, 'kind'>) {
  return <Banner inset={false} {...BANNER_BY_KIND[kind]} />;
}
