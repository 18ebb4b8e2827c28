import { joinWrappedLines } from '@cuemark/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState } from 'react';
import { IconButton, Stack, Text, VirtualList } from '../../components';
import { useStyles } from './AttachmentScreen.styles';

/** The extracted text, one page at a time. The system's viewer cannot be opened at a page. */
export function DocumentText({
  pages,
  initialPageNumber = 1,
}: {
  pages: readonly string[];
  initialPageNumber?: number;
}) {
  const styles = useStyles();
  const [pageNumber, setPageNumber] = useState(
    pages[initialPageNumber - 1] === undefined ? 1 : initialPageNumber,
  );
  const lines = useMemo(
    () => joinWrappedLines(pages[pageNumber - 1] || 'This page has no text.').split(/\n+/),
    [pages, pageNumber],
  );
  return (
    <Stack gap="sm" style={styles.document}>
      {pages.length > 1 && (
        <Stack direction="row" align="center" justify="space-between">
          <IconButton
            icon={ChevronLeft}
            label="Previous page"
            disabled={pageNumber === 1}
            onPress={() => setPageNumber(pageNumber - 1)}
          />
          <Text variant="label" color="textSecondary">{`Page ${pageNumber} of ${pages.length}`}</Text>
          <IconButton
            icon={ChevronRight}
            label="Next page"
            disabled={pageNumber === pages.length}
            onPress={() => setPageNumber(pageNumber + 1)}
          />
        </Stack>
      )}
      <VirtualList
        key={pageNumber}
        data={lines}
        renderItem={({ item }) => (
          <Text variant="prose" selectable style={styles.paragraph}>
            {item}
          </Text>
        )}
      />
    </Stack>
  );
}
