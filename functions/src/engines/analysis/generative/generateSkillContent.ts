import type { SkillContent } from '@cuemark/domain';
import type { AnalysisInput, SkillDefinition } from '../analyzer';
import { groupByHeading, MAX_LIST_LENGTH, sampleEvenly, toItem } from '../findings';
import { removeDuplicates } from '../text/words';
import { estimateTokenCount, formatChunk, mapChunks, splitChunks, type Chunk } from './chunks';
import { groundClaims, type GroundedItem } from './evidence';
import type { JsonGenerator } from './generator';
import { createTableSchema, SKILL_INSTRUCTIONS, skillEntriesSchema, TABLE_INSTRUCTIONS } from './prompts';

function mergeChunkItems<Item extends GroundedItem>(chunkItems: Item[][]): Item[] {
  return sampleEvenly(removeDuplicates(chunkItems.flat()), MAX_LIST_LENGTH);
}

async function generateTable(generator: JsonGenerator, chunks: Chunk[], request: string) {
  let columns: string[] = [];
  const chunkRows = await mapChunks(chunks, async (chunk) => {
    const table = await generator.generateJson(TABLE_INSTRUCTIONS, createTableSchema(columns.length), {
      request,
      columns,
      transcript: formatChunk(chunk),
    });
    const rows = groundClaims(
      table.rows.map((row) => ({ ...row, text: row.cells.filter(Boolean).join(' – ') })),
      chunk,
    );
    if (columns.length === 0 && rows.length > 0) columns = table.columns;
    return rows;
  });
  const rows = mergeChunkItems(chunkRows).map((row) => ({
    ...toItem(row),
    cells: columns.map((_, index) => row.cells[index] ?? ''),
  }));
  return { columns, rows };
}

export async function generateSkillContent(
  generator: JsonGenerator,
  { segments }: AnalysisInput,
  { name, prompt, outputFormat }: SkillDefinition,
): Promise<SkillContent> {
  const { maxDataTokenCount } = generator;
  const chunks = splitChunks(
    segments,
    Math.max(maxDataTokenCount / 4, maxDataTokenCount - estimateTokenCount(prompt)),
  );
  const result = { skillName: name, analyzer: 'languageModel' } as const;
  if (outputFormat === 'table')
    return { ...result, format: 'table', ...(await generateTable(generator, chunks, prompt)) };

  const entries = mergeChunkItems(
    await mapChunks(chunks, async (chunk) => {
      const response = await generator.generateJson(SKILL_INSTRUCTIONS, skillEntriesSchema, {
        request: prompt,
        transcript: formatChunk(chunk),
      });
      return groundClaims(response.entries, chunk);
    }),
  );
  return outputFormat === 'list'
    ? { ...result, format: 'list', entries: entries.map(toItem) }
    : { ...result, format: 'markdown', sections: groupByHeading(entries) };
}
