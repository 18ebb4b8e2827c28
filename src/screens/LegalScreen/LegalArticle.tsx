import type { LegalDocument } from '@cuemark/domain';
import { View } from 'react-native';
import { Stack, Text } from '../../components';
import { useStyles } from './LegalArticle.styles';

export function LegalArticle({ introduction, revisionDate, sections }: LegalDocument) {
  const styles = useStyles();
  return (
    <View style={styles.article}>
      <Stack gap="sm">
        <Text variant="headline">{introduction}</Text>
        <Text variant="caption" color="textTertiary">
          Last revised {revisionDate}
        </Text>
      </Stack>
      {sections.map(({ heading, paragraphs }) => (
        <Stack key={heading} gap="sm">
          <Text role="heading" variant="title">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} variant="prose" color="textSecondary" selectable>
              {paragraph}
            </Text>
          ))}
        </Stack>
      ))}
    </View>
  );
}
