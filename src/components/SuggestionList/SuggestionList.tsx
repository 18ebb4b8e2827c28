import type { Client } from '@cuemark/domain';
import type { Suggestion } from '../../suggestions';
import { PagedGroup } from '../PagedGroup';
import { SuggestionRow } from './SuggestionRow';

interface SuggestionListProps {
  title?: string;
  suggestions: readonly Suggestion[];
  client: Client;
}

export function SuggestionList({ title, suggestions, client }: SuggestionListProps) {
  return (
    <PagedGroup
      title={title}
      items={suggestions}
      renderItem={(suggestion) => (
        <SuggestionRow key={suggestion.id} suggestion={suggestion} client={client} />
      )}
    />
  );
}
