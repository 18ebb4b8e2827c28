import { dequal } from 'dequal';
import type { AudioInput, CaptureSegment } from '../types';
import { logError } from '../utils/logError';

export interface InputSelection {
  inputs: readonly AudioInput[];
  inputId: string | null;
}

export const NO_INPUT_SELECTION: InputSelection = { inputs: [], inputId: null };

/** Keeps a recording on the built-in microphone, or on the user's choice for as long as that is connected. */
export class InputSelector {
  selection = NO_INPUT_SELECTION;
  private requestedInputId: string | null = null;
  private segment: CaptureSegment | null = null;

  /** `segment` is undefined while the recording is paused. */
  requestInput(inputId: string, segment: CaptureSegment | undefined): void {
    this.requestedInputId = inputId;
    if (segment) this.applySelection(segment);
    else this.selection = { ...this.selection, inputId };
  }

  /** Call before `segment` starts and while it runs, because the system prefers a newly connected headset. */
  applySelection(segment: CaptureSegment): void {
    try {
      const inputs = segment.inputs?.listInputs() ?? [];
      const input =
        inputs.find(({ id }) => id === this.requestedInputId) ?? inputs.find(({ isBuiltIn }) => isBuiltIn);
      const selection = { inputs, inputId: input?.id ?? null };
      if (segment === this.segment && dequal(selection, this.selection)) return;
      this.segment = segment;
      this.selection = selection;
      // Without a choice the system routes, which keeps a USB microphone that Android does not list.
      if (input && inputs.length > 1) segment.inputs?.selectInput(input.id);
    } catch (error) {
      // An input can disconnect between the two calls; capture continues on the system's route.
      logError('Selecting the microphone', error);
    }
  }
}
