import type { Chapter, Note } from '@cuemark/domain';
import FastForward from 'lucide-react-native/icons/fast-forward';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useState } from 'react';
import { useObservable } from '../../hooks/useObservable';
import { usePlayingIndex } from '../../hooks/usePlayback';
import { useServices } from '../../hooks/useServices';
import { useIsLargeText } from '../../theme';
import { formatDuration, formatOffset } from '../../utils/format';
import { ActionSheet } from '../ActionSheet';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';

/** The controls that need a transcript. */
export function ListeningOptions({ note, chapters }: { note: Note; chapters: readonly Chapter[] }) {
  const { player } = useServices();
  const isLargeText = useIsLargeText();
  const skipsSilence = useObservable(player.store, (state) => state.skipsSilence);
  const playingIndex = usePlayingIndex(note.id, chapters);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const ChapterButton = isLargeText ? IconButton : Chip;
  return (
    <>
      {chapters.length > 1 && (
        <ChapterButton label="Chapters" icon={ListOrdered} onPress={() => setIsSheetVisible(true)} />
      )}
      <Chip
        label="Skip silence"
        icon={isLargeText ? undefined : FastForward}
        selected={skipsSilence}
        onPress={() => player.setSkipsSilence(!skipsSilence)}
      />
      <ActionSheet
        visible={isSheetVisible}
        title="Chapters"
        onClose={() => setIsSheetVisible(false)}
        actions={chapters.map(({ text, startMs, endMs }, index) => ({
          label: text,
          description: `${formatOffset(startMs)} · ${formatDuration(endMs - startMs)}`,
          selected: index === playingIndex,
          onPress: () => player.playAt(note.id, startMs),
        }))}
      />
    </>
  );
}
