import type { AiOutput, AiOutputKind, AiOutputOf } from '@cuemark/domain';

export function findOutput<Kind extends AiOutputKind>(
  outputs: readonly AiOutput[],
  kind: Kind,
): AiOutputOf<Kind> | undefined {
  return outputs.find((output): output is AiOutputOf<Kind> => output.kind === kind);
}
