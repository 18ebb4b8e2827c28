import type { Token, Tokens } from 'marked';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { narrowTokens } from '../../notes';
import { useAsyncAction } from '../useAsyncAction';
import { useStyles } from './MarkdownView.styles';

const SAFE_URL_PATTERN = /^(https?|mailto|tel):/i;

/** An image is a link too: fetching it would tell its host that the note was opened. */
function MarkdownLink({ token }: { token: Tokens.Link | Tokens.Image }) {
  const styles = useStyles();
  const { system } = useServices().dependencies;
  const [openLink] = useAsyncAction(() => system.openUrl(token.href));
  if (!SAFE_URL_PATTERN.test(token.href)) return token.raw;
  return (
    <Text role="link" style={styles.link} onPress={() => openLink()}>
      {token.text ? <MarkdownInline tokens={token.tokens} /> : token.href}
    </Text>
  );
}

/** Spans that inherit the style of the enclosing text. HTML is shown as typed. */
export function MarkdownInline({ tokens }: { tokens: readonly Token[] }): ReactNode {
  const styles = useStyles();
  return narrowTokens(tokens).map((token, index) => {
    switch (token.type) {
      case 'strong':
      case 'em':
      case 'del':
        return (
          <Text key={index} style={styles[token.type]}>
            <MarkdownInline tokens={token.tokens} />
          </Text>
        );
      case 'codespan':
        return (
          <Text key={index} style={styles.codespan}>
            {token.text}
          </Text>
        );
      case 'link':
      case 'image':
        return <MarkdownLink key={index} token={token} />;
      case 'br':
        return '\n';
      case 'escape':
        return token.text;
      default:
        return token.raw;
    }
  });
}
