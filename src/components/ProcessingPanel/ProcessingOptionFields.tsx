import {
  getLanguageName,
  listNamedLanguages,
  MAX_SPEAKER_COUNT_HINT,
  type ProcessingOptions,
} from '@cuemark/domain';
import pluralize from 'pluralize';
import { SelectField } from '../SelectField';

const SPEAKER_COUNT_OPTIONS = Array.from({ length: MAX_SPEAKER_COUNT_HINT + 1 }, (_, speakerCount) => ({
  value: String(speakerCount),
  label: speakerCount === 0 ? 'Detect automatically' : pluralize('speaker', speakerCount, true),
}));

interface ProcessingOptionFieldsProps {
  /** The languages that the server transcribes. */
  languages: string[];
  options: ProcessingOptions;
  onChange: (options: ProcessingOptions) => void;
}

export function ProcessingOptionFields({ languages, options, onChange }: ProcessingOptionFieldsProps) {
  const languageOptions = listNamedLanguages(languages).map((value) => ({
    value,
    label: getLanguageName(value),
  }));
  return (
    <>
      <SelectField
        label="Spoken language"
        options={languageOptions}
        hint={languageOptions.length === 1 ? "Other languages can't be transcribed yet." : undefined}
        value={options.language}
        onChange={(language) => onChange({ ...options, language })}
      />
      <SelectField
        label="Number of speakers"
        options={SPEAKER_COUNT_OPTIONS}
        value={String(options.speakerCount ?? 0)}
        onChange={(speakerCount) => onChange({ ...options, speakerCount: Number(speakerCount) || null })}
      />
    </>
  );
}
