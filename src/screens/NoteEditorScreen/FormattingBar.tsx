import Bold from 'lucide-react-native/icons/bold';
import Heading from 'lucide-react-native/icons/heading';
import Italic from 'lucide-react-native/icons/italic';
import List from 'lucide-react-native/icons/list';
import ListTodo from 'lucide-react-native/icons/list-todo';
import TextQuote from 'lucide-react-native/icons/text-quote';
import { IconButton, type IconComponent, Stack } from '../../components';
import { type EditorText, toggleInlineMark, toggleLinePrefix } from '../../notes';

type TextFormatter = (editorText: EditorText) => EditorText;

const FORMATS: { label: string; icon: IconComponent; formatText: TextFormatter }[] = [
  { label: 'Heading', icon: Heading, formatText: (text) => toggleLinePrefix(text, '## ') },
  { label: 'Bold', icon: Bold, formatText: (text) => toggleInlineMark(text, '**') },
  { label: 'Italic', icon: Italic, formatText: (text) => toggleInlineMark(text, '_') },
  { label: 'Bulleted list', icon: List, formatText: (text) => toggleLinePrefix(text, '- ') },
  { label: 'Checklist', icon: ListTodo, formatText: (text) => toggleLinePrefix(text, '- [ ] ') },
  { label: 'Quote', icon: TextQuote, formatText: (text) => toggleLinePrefix(text, '> ') },
];

export function FormattingBar({ onFormat }: { onFormat: (formatText: TextFormatter) => void }) {
  return (
    <Stack role="toolbar" aria-label="Formatting" direction="row" gap="none" justify="space-evenly">
      {FORMATS.map(({ label, icon, formatText }) => (
        <IconButton
          key={label}
          label={label}
          icon={icon}
          color="textSecondary"
          onPress={() => onFormat(formatText)}
        />
      ))}
    </Stack>
  );
}
