import { LANGUAGE_NAMES, MAX_SPEAKER_COUNT_HINT, type ProcessingOptions } from '@cuemark/domain';
import pluralize from 'pluralize';
import { SelectField } from '../SelectField';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));
const SPEAKER_COUNT_OPTIONS = Array.from({ length: MAX_SPEAKER_COUNT_HINT + 1 }, (_, speakerCount) => ({
  value: String(speakerCount),
  label: speakerCount === 0 ? 'Detect automatically' : pluralize('speaker', speakerCount, true),
}));

interface ProcessingOptionFieldsProps {
  options: ProcessingOptions;
  onChange: (options: ProcessingOptions) => void;
}

export function ProcessingOptionFields({ options, onChange }: ProcessingOptionFieldsProps) {
  return (
    <>
      <SelectField
        label="Spoken language"
        options={LANGUAGE_OPTIONS}
        value={options.language}
        onChange={(language) => onChange({ ...options, language: language ?? options.language })}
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
