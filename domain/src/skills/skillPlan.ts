import { findStarterSections } from '../fields/starterSkills';
import type { SkillSection, SkillTopic } from './skill';

/** What a server without a language model does for a prompt. The form states it before the run. */
export type SkillPlan =
  | { kind: 'email' }
  | { kind: 'quiz' }
  | { kind: 'unsupported' }
  | { kind: 'report'; sections: readonly SkillSection[] };

const TOPIC_REQUESTS: [topic: SkillTopic, heading: string, request: RegExp][] = [
  ['decisions', 'Decisions', /\b(?:decisions?|decided|agreed|agreements?|outcomes?)\b/gi],
  [
    'todos',
    'Next steps',
    /\b(?:actions?|to-?dos?|tasks?|next steps?|follow[- ]?ups?|commitments?|promise[sd]?|homework|assignments?)\b/gi,
  ],
  [
    'concerns',
    'Concerns',
    /\b(?:concerns?|risks?|objections?|problems?|issues?|blockers?|worr\w+|pain|complaints?)\b/gi,
  ],
  ['money', 'Money', /\b(?:budgets?|prices?|pricing|costs?|money|financ\w+)\b/gi],
  ['dates', 'Dates', /\b(?:dates?|timelines?|timing)\b/gi],
  ['deadlines', 'Dates', /\bdeadlines?\b/gi],
  ['needs', 'Needs', /(?<!\bI )\b(?:needs?|requirements?|wants?|preferences?|wishes)\b/gi],
  ['questions', 'Questions', /\bquestions?\b/gi],
  ['examples', 'Examples', /\bexamples\b/gi],
  ['definitions', 'Concepts', /\b(?:definitions?|concepts?|key terms|glossary)\b/gi],
  ['opinions', 'Opinions', /\b(?:ideas|opinions?|suggestions?|proposals|feedback)\b/gi],
  ['figures', 'Figures', /\b(?:numbers|figures|metrics|amounts|statistics)\b/gi],
  ['names', 'Names', /\b(?:names|people|companies|stakeholders)\b/gi],
  [
    'keyPoints',
    'Key points',
    /\b(?:summar\w+|recap|overview|highlights?|takeaways?|(?:key|main) points?)\b/gi,
  ],
];
const INSTRUCTION_WORDS =
  /\b(?:list|extract|identify|write|create|table|bullets?|markdown|columns?|mention\w*|raised?|transcript|recording|conversation|speakers?|clients?|customers?|include|quotes?|short|brief)\b/gi;

/** A verb counts only as an instruction: "List what we said about the draft" asks for no draft. */
const createInstructionPattern = (source: string) =>
  new RegExp(String.raw`(?:^|[.,;:!?\n] ?|\b(?:and|then|please|you|you to) )(?:${source})\b`, 'i');
const createProductPattern = (nouns: string) =>
  createInstructionPattern(
    String.raw`(?:(?:draft|write|compose|create|make|prepare|generate|give|send|turn|I need|I want) (?:(?!(?:of|about|every|each|all|down) )[\w'-]+,? ){0,5}|^(?:an? )?(?:follow[- ]?up )?(?=[\w-]+(?:\W*$| (?:to|for|on|with|me) )))(?:${nouns})`,
  );
const EMAIL_REQUEST = createProductPattern('e-?mail|message|letter');
const FOLLOW_UP = /\b(?:follow[- ]?up|recap|summar\w+|agreed|next steps|thank\w*)\b/i;
const QUIZ_REQUEST = createProductPattern('quiz|flash ?cards?|fill[- ](?:in[- ])?the[- ](?:gap|blank)s?');
const PROSE_REQUEST = createProductPattern(
  'post|article|essay|poem|story|tweet|proposal|pitch|advert|script|agenda|plan|description',
);
const WRITING_REQUEST = createInstructionPattern(
  String.raw`draft|compose|(?:write(?: me)?|(?:turn|convert|make)(?: \w+){1,3} into) an?(?! (?:\w+ )?(?:\w*list|table|summary)\b)`,
);
const REASONING_REQUEST = createInstructionPattern(
  'translate|rewrite|rephrase|paraphrase|simplify|explain|suggest|recommend|advise|brainstorm|evaluate|assess|critique|compare|analy[sz]e|calculate|(?:rate|score|coach) (?:the|my|me|each|how)',
);
const TARGET_LANGUAGE =
  /\bin(?:to)? (?:Arabic|Chinese|Dutch|French|German|Hindi|Italian|Japanese|Korean|Polish|Portuguese|Russian|Spanish|Turkish)\b/i;

export function planSkill(rawPrompt: string): SkillPlan {
  const prompt = rawPrompt.trim();
  const starterSections = findStarterSections(prompt);
  if (starterSections) return { kind: 'report', sections: starterSections };
  if (REASONING_REQUEST.test(prompt) || TARGET_LANGUAGE.test(prompt)) return { kind: 'unsupported' };
  if (QUIZ_REQUEST.test(prompt)) return { kind: 'quiz' };
  if (EMAIL_REQUEST.test(prompt)) return { kind: FOLLOW_UP.test(prompt) ? 'email' : 'unsupported' };
  if (WRITING_REQUEST.test(prompt) || PROSE_REQUEST.test(prompt)) return { kind: 'unsupported' };

  const requests = TOPIC_REQUESTS.filter(([, , request]) => prompt.search(request) >= 0);
  const keywords = requests
    .reduce((text, [, , request]) => text.replace(request, ' '), prompt)
    .replace(INSTRUCTION_WORDS, ' ');
  return {
    kind: 'report',
    sections: [
      ...requests.map(([topic, heading]) => ({ topic, heading })),
      { heading: 'Matching passages', keywords },
    ],
  };
}
