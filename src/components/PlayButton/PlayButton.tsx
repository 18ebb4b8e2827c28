import type { Note } from '@cuemark/domain';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { usePlaybackStatus } from '../../hooks/usePlayback';
import { useServices } from '../../hooks/useServices';
import { IconButton, type IconButtonProps } from '../IconButton';
import { Spinner } from '../Spinner';
import type { IconComponent } from '../types';
import { useStyles } from './PlayButton.styles';

const LOADING_ARC_MARGIN = 12;

interface PlayButtonProps extends Pick<IconButtonProps, 'variant'> {
  note: Note;
  size: number;
  playingIcon?: IconComponent;
  /** Completes the accessible name where a screen has several of these buttons. */
  subject?: string;
}

export function PlayButton({ note, size, variant, playingIcon = Pause, subject = '' }: PlayButtonProps) {
  const styles = useStyles();
  const { player } = useServices();
  const status = usePlaybackStatus(note.id);
  const isActive = status === 'playing' || status === 'loading';
  const activeIcon = status === 'playing' ? playingIcon : Pause;
  return (
    <View style={styles.frame}>
      {status === 'loading' && (
        <View style={styles.arc}>
          <Spinner label="Loading audio" size={size + LOADING_ARC_MARGIN} />
        </View>
      )}
      <IconButton
        solid
        icon={isActive ? activeIcon : Play}
        label={`${isActive ? 'Pause' : 'Play'} ${subject}`.trim()}
        variant={isActive ? 'filled' : variant}
        size={size}
        onPress={() => player.togglePlayback(note)}
      />
    </View>
  );
}
