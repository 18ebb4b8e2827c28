import { LANGUAGE_NAMES } from '@cuemark/domain';
import { SPOKEN_LANGUAGE_LABEL } from '../../analysis';
import { getOptions } from '../../utils/getOptions';
import { SelectField } from '../SelectField';

const OPTIONS = getOptions<string>({ spoken: SPOKEN_LANGUAGE_LABEL, ...LANGUAGE_NAMES });

interface NotesLanguageFieldProps {
  /** An ISO 639-1 code; null means the spoken language. */
  value: string | null;
  onChange: (language: string | null) => void;
}

export function NotesLanguageField({ value, onChange }: NotesLanguageFieldProps) {
  return (
    <SelectField
      label="Language of the notes"
      options={OPTIONS}
      value={value ?? 'spoken'}
      onChange={(language) => onChange(language === 'spoken' ? null : language)}
    />
  );
}
