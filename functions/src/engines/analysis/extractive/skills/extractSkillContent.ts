import { createProcessingError, planSkill, type SkillContent } from '@cuemark/domain';
import type { AnalysisInput, SkillDefinition } from '../../analyzer';
import { groupByHeading, toQuotation } from '../../findings';
import { rankSentences } from '../salience';
import { buildFollowUpEmail } from './followUpEmail';
import { buildQuiz } from './quiz';
import { buildTable, collectReportItems } from './report';

export function extractSkillContent(input: AnalysisInput, skill: SkillDefinition): SkillContent {
  const plan = planSkill(skill.prompt);
  if (plan.kind === 'unsupported')
    throw createProcessingError(
      'language_model_required',
      'skill.prompt requests generated text, and LLM_BASE_URL is not set',
    );
  const sentences = rankSentences(input);
  const result = { skillName: skill.name, analyzer: 'extractive' } as const;
  if (plan.kind === 'quiz') return { ...result, format: 'list', entries: buildQuiz(sentences) };
  if (plan.kind === 'email')
    return { ...result, format: 'markdown', sections: buildFollowUpEmail(sentences, input) };

  const items = collectReportItems(sentences, input, plan.sections);
  if (skill.outputFormat === 'list') return { ...result, format: 'list', entries: items.map(toQuotation) };
  if (skill.outputFormat === 'table') return { ...result, format: 'table', ...buildTable(items) };
  return { ...result, format: 'markdown', sections: groupByHeading(items) };
}
