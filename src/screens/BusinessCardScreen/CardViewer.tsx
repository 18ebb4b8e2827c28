import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useRef } from 'react';
import { View } from 'react-native';
import { Button, Header, Screen, useAsyncAction } from '../../components';
import { useServices } from '../../hooks/useServices';
import { lightTheme, ThemeOverride } from '../../theme';
import { createFileName } from '../../utils/createFileName';
import { useStyles } from './BusinessCardScreen.styles';
import { CardImage } from './CardImage';
import type { CardContent } from './CardPreview';

interface CardViewerProps extends CardContent {
  onEdit: () => void;
  onBack: () => void;
}

export function CardViewer({ onEdit, onBack, ...content }: CardViewerProps) {
  const styles = useStyles();
  const { ui, sharing } = useServices().dependencies;
  const imageRef = useRef<View>(null);

  const [shareImage, isSharing] = useAsyncAction(async () => {
    if (!imageRef.current) return;
    const uri = await ui.captureView(imageRef.current);
    await sharing.shareFile({
      uri,
      fileName: createFileName(content.details.name, 'png'),
      mime: 'image/png',
    });
  });

  return (
    <Screen
      scroll
      header={
        <Header
          title="Business card"
          onBack={onBack}
          actions={[{ icon: Pencil, label: 'Edit card', onPress: onEdit }]}
        />
      }
      footer={<Button icon={Share} label="Share as image" busy={isSharing} onPress={shareImage} />}
    >
      <View style={styles.viewer}>
        <View style={styles.imageFrame}>
          <ThemeOverride theme={lightTheme}>
            <CardImage ref={imageRef} {...content} />
          </ThemeOverride>
        </View>
      </View>
    </Screen>
  );
}
