import type { ReactNode } from 'react';
import { type StyleProp, Text, type TextStyle } from 'react-native';
import { useServices } from '../../hooks/useServices';
import type { MarkdownSpan } from '../../notes';
import { useAsyncAction } from '../useAsyncAction';
import { useStyles } from './MarkdownView.styles';

function MarkdownLink({ text, url, style }: { text: string; url: string; style: StyleProp<TextStyle> }) {
  const { system } = useServices().dependencies;
  const [openLink] = useAsyncAction(() => system.openUrl(url));
  return (
    <Text role="link" style={style} onPress={() => openLink()}>
      {text}
    </Text>
  );
}

/** Spans that inherit the style of the enclosing text. */
export function MarkdownInline({ spans }: { spans: readonly MarkdownSpan[] }): ReactNode {
  const styles = useStyles();
  return spans.map(({ text, url, isBold, isItalic, isStruck, isCode }, index) => {
    const style = [
      isItalic && styles.em,
      isBold && styles.strong,
      isStruck && styles.del,
      isCode && styles.codespan,
    ];
    if (url) return <MarkdownLink key={index} text={text} url={url} style={[style, styles.link]} />;
    if (!style.some(Boolean)) return text;
    return (
      <Text key={index} style={style}>
        {text}
      </Text>
    );
  });
}
