import { memo, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { TONE_TOKENS, useTheme, type Tone } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import type { IconComponent } from '../types';
import { getInitials } from './getInitials';
import { useStyles } from './Thumbnail.styles';

const TILE_HEIGHT_RATIO = 62 / 48;

interface ThumbnailProps {
  /** Takes precedence over `icon`, which takes precedence over the initials of `name`. */
  imageUri?: string | null;
  icon?: IconComponent;
  name?: string;
  tone?: Tone;
  shape?: 'tile' | 'square' | 'circle';
  /** Width in dp. */
  size?: number;
}

export const Thumbnail = memo(function Thumbnail({
  imageUri,
  icon,
  name = '',
  tone = 'neutral',
  shape = 'tile',
  size = 48,
}: ThumbnailProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const color = TONE_TOKENS[tone].foreground;
  const height = shape === 'tile' ? size * TILE_HEIGHT_RATIO : size;

  function renderContent() {
    if (imageUri && imageUri !== failedUri) {
      return (
        <Image
          source={{ uri: imageUri }}
          onError={() => setFailedUri(imageUri)}
          style={StyleSheet.absoluteFill}
        />
      );
    }
    if (icon) return <Icon icon={icon} size={size / 2} color={color} />;
    return (
      <Text
        variant="rowTitle"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </Text>
    );
  }

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        shape === 'circle' && styles.circle,
        { width: size, height, backgroundColor: tones[tone].background },
      ]}
    >
      {renderContent()}
    </View>
  );
});
