import { useMemo, type Ref } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encodeQrCode, formatVCard } from '../../businessCard';
import { Text } from '../../components';
import { useTheme } from '../../theme';
import { useStyles } from './BusinessCardScreen.styles';
import { CardPreview, type CardContent } from './CardPreview';

const MAX_QR_CODE_SIZE = 220;
const MIN_MODULE_SIZE = 2;

/** The card with its QR code; `ref` receives the view that is captured for sharing. */
export function CardImage({ ref, ...content }: CardContent & { ref: Ref<View> }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const vCard = formatVCard(content.details);
  const { moduleCount, pathData } = useMemo(() => encodeQrCode(vCard), [vCard]);
  // An integral module size keeps module edges on pixel boundaries.
  const moduleSize = Math.max(MIN_MODULE_SIZE, Math.floor(MAX_QR_CODE_SIZE / moduleCount));
  const size = Math.min(MAX_QR_CODE_SIZE, moduleSize * moduleCount);

  return (
    <View ref={ref} collapsable={false} style={styles.image}>
      <CardPreview {...content}>
        <View style={styles.qrSection}>
          <View accessible role="img" aria-label="QR code with your contact details">
            <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
              <Path d={pathData} fill={colors.textPrimary} />
            </Svg>
          </View>
          <Text variant="caption" color="textTertiary" align="center">
            Scan to save my contact
          </Text>
        </View>
      </CardPreview>
    </View>
  );
}
