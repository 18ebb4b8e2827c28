import { hasErrorCode } from '@cuemark/domain';
import type { Exchange, Findings } from '../answer';
import { getQueryEntities, type Knowledge } from '../knowledge';
import type { Interpretation } from '../parsing/interpretQuestion';
import { answerQuery } from '../records/answerQuery';
import { createPhraseTerms, parseQuestion } from '../retrieval/query';
import { restrictSources } from '../retrieval/restrictSources';
import { planQuestion } from './planQuestion';
import { readWholeSources, searchExcerpts } from './selectExcerpts';
import { type AnswerWriter, getExcerptTokenLimit, writeAnswer } from './writeAnswer';

/** Further passages are too distant from the search terms to be worth the model's time. */
const MAX_SEARCH_TOKEN_COUNT = 6000;

/** Answers with a language model: by its query, from whole sources when they fit, or else from what its search terms find. */
export async function generateFindings(
  writer: AnswerWriter,
  knowledge: Knowledge,
  {
    interpretation,
    ...request
  }: { question: string; history: readonly Exchange[]; interpretation: Interpretation },
): Promise<Findings> {
  const restriction = restrictSources(knowledge, interpretation.question);
  // The model can recognise a name that was misheard, or a noun that only looks like one.
  const isRestricted =
    restriction.sources.length > 0 && restriction.subjects.every(({ kind }) => kind !== 'other');
  const { sources } = isRestricted ? restriction : knowledge;
  const maxTokenCount = await getExcerptTokenLimit(writer, knowledge, request);
  const wholeSources = await readWholeSources(sources, maxTokenCount);

  const entities =
    knowledge.focus?.kind === 'note' && !interpretation.query ? [] : getQueryEntities(knowledge);
  const plan =
    wholeSources && entities.length === 0
      ? null
      : await planQuestion(writer, knowledge, { ...request, entities });
  const { query, unknownPhrases } = plan?.query ? plan : interpretation;
  if (query && (plan?.query || unknownPhrases.length === 0))
    return answerQuery(knowledge, { query, unknownPhrases });

  async function writeFromSearch(tokenCount: number) {
    const textQuery = parseQuestion(restriction.question, restriction.subjects);
    const searchTerms = plan?.searchTerms ?? [];
    const terms = [
      ...parseQuestion([restriction.question, ...searchTerms].join(' ')).terms,
      ...createPhraseTerms(searchTerms),
    ];
    const excerpts = await searchExcerpts(sources, { ...textQuery, terms }, tokenCount);
    return writeAnswer(writer, knowledge, { ...request, excerpts, isComplete: false });
  }
  const searchTokenCount = Math.min(maxTokenCount, MAX_SEARCH_TOKEN_COUNT);
  try {
    return {
      lines: await (wholeSources
        ? writeAnswer(writer, knowledge, { ...request, excerpts: wholeSources, isComplete: true })
        : writeFromSearch(searchTokenCount)),
    };
  } catch (error) {
    // The estimate of tokens, or the window that the server reported, was wrong.
    if (!hasErrorCode(error, 'language_model_token_limit')) throw error;
    return { lines: await writeFromSearch(searchTokenCount / 2) };
  }
}
