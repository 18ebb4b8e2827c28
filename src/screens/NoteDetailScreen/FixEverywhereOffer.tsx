import { splitIntoBatches, type TranscriptSegment } from '@cuemark/domain';
import { CancelledError, keepPreviousData, useQuery } from '@tanstack/react-query';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import pluralize from 'pluralize';
import { Fragment, useDeferredValue, useMemo, useState } from 'react';
import { Button, Card, Checkbox, Stack, Text } from '../../components';
import { getObjectId } from '../../utils/getObjectId';
import { mapInSlices } from '../../utils/mapInSlices';
import { toggleItem } from '../../utils/toggleItem';
import { findLineFixes, findReplacements, type LineFix, type Replacement } from '../../vocabulary';
import { useStyles } from './Transcript.styles';

const INITIAL_LINE_COUNT = 3;
const LINE_PAGE_SIZE = 25;
const SEGMENT_BATCH_SIZE = 16;

/** Keeps the three words on each side of a change. */
const shortenStart = (text: string) => text.replace(/^.+\s(?=(?:\S+\s){3}$)/, '…');
const shortenEnd = (text: string) => text.replace(/^(\S*(?:\s\S+){3})\s.+/, '$1…');

function LinePreview({ fix: { segment, occurrences } }: { fix: LineFix }) {
  const styles = useStyles();
  const { text } = segment;
  return (
    <Text variant="supporting" color="textSecondary" style={styles.fill}>
      {shortenStart(text.slice(0, occurrences[0]?.startIndex))}
      {occurrences.map(({ startIndex, endIndex, spelling }, index) => (
        <Fragment key={startIndex}>
          {text.slice(occurrences[index - 1]?.endIndex ?? startIndex, startIndex)}
          <Text variant="supporting" color="textSecondary" style={styles.replacedText}>
            {text.slice(startIndex, endIndex)}
          </Text>{' '}
          <Text variant="label">{spelling}</Text>
        </Fragment>
      ))}
      {shortenEnd(text.slice(occurrences.at(-1)?.endIndex))}
    </Text>
  );
}

/** In time slices, because a long transcript would otherwise block typing for seconds. */
async function findFixesInSlices(
  segments: readonly TranscriptSegment[],
  replacements: Replacement[],
  signal: AbortSignal,
) {
  const batches = replacements.length > 0 ? [...splitIntoBatches(segments, SEGMENT_BATCH_SIZE)] : [];
  function findBatchFixes(batch: readonly TranscriptSegment[]) {
    if (signal.aborted) throw new CancelledError();
    return findLineFixes(batch, replacements);
  }
  return (await mapInSlices(batches, findBatchFixes, 1)).flat();
}

interface FixEverywhereOfferProps {
  segments: readonly TranscriptSegment[];
  segment: TranscriptSegment;
  editedText: string;
  isBusy: boolean;
  onAccept: (fixes: LineFix[], replacements: Replacement[]) => void;
}

/** Previews the respellings of `editedText` in the transcript's other lines. */
export function FixEverywhereOffer({
  segments,
  segment,
  editedText,
  isBusy,
  onAccept,
}: FixEverywhereOfferProps) {
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const [visibleCount, setVisibleCount] = useState(INITIAL_LINE_COUNT);
  const deferredText = useDeferredValue(editedText);
  const typedReplacements = useMemo(
    () => findReplacements(segment.text, deferredText),
    [segment, deferredText],
  );
  const { data: offer, isPlaceholderData } = useQuery({
    queryKey: ['lineFixes', getObjectId(segments), typedReplacements],
    queryFn: async ({ signal }) => ({
      replacements: typedReplacements,
      fixes: await findFixesInSlices(segments, typedReplacements, signal),
    }),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
  if (!offer?.replacements.length) return null;

  const { replacements } = offer;
  const fixes = offer.fixes.filter((fix) => fix.segment.id !== segment.id);
  const isIncluded = (fix: LineFix) => !excludedIds.includes(fix.segment.id);
  return (
    <Card>
      <Stack gap="sm">
        <Stack gap="none">
          <Text variant="label">
            {replacements.map(({ original, spelling }) => `${original} → ${spelling}`).join(', ')}
          </Text>
          <Text variant="supporting" color="textSecondary">
            {fixes.length > 0
              ? `Also in ${pluralize('other line', fixes.length, true)}.`
              : 'In no other line.'}{' '}
            New recordings can use your spelling.
          </Text>
        </Stack>
        {fixes.length > 0 && (
          <Stack gap="none">
            {fixes.slice(0, visibleCount).map((fix) => (
              <Stack key={fix.segment.id} direction="row" gap="xs">
                <Checkbox
                  label={fix.text}
                  labelHidden
                  checked={isIncluded(fix)}
                  onChange={() => setExcludedIds(toggleItem(excludedIds, fix.segment.id, Infinity))}
                />
                <LinePreview fix={fix} />
              </Stack>
            ))}
            {fixes.length > visibleCount && (
              <Button
                label={`Show ${Math.min(LINE_PAGE_SIZE, fixes.length - visibleCount)} more`}
                variant="text"
                onPress={() => setVisibleCount(visibleCount + LINE_PAGE_SIZE)}
              />
            )}
          </Stack>
        )}
        <Button
          label="Fix everywhere and remember"
          icon={SpellCheck}
          variant="tinted"
          busy={isBusy}
          disabled={deferredText !== editedText || isPlaceholderData}
          onPress={() => onAccept(fixes.filter(isIncluded), replacements)}
        />
      </Stack>
    </Card>
  );
}
