import { type AssistantScope, assistantScopeSchema } from '@cuemark/domain';
import { ChipGroup } from '../../components';
import { SCOPE_LABELS } from './useSelection';

export const SCOPE_OPTIONS = assistantScopeSchema.options.map((value) => ({
  value,
  label: SCOPE_LABELS[value],
}));

export function ScopeBar({
  scope,
  onChange,
}: {
  scope: AssistantScope;
  onChange: (scope: AssistantScope) => void;
}) {
  return <ChipGroup label="Scope" options={SCOPE_OPTIONS} value={scope} onChange={onChange} scroll />;
}
