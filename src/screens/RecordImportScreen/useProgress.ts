import { useCallback, useRef, useState } from 'react';

const STEP_COUNT = 50;

/** A fraction for a progress bar. Reporting it for every row renders only once per step. */
export function useProgress(): [fraction: number, reportProgress: (fraction: number) => void] {
  const [step, setStep] = useState(0);
  const stepRef = useRef(0);
  const reportProgress = useCallback((fraction: number) => {
    const nextStep = Math.floor(fraction * STEP_COUNT);
    if (nextStep !== stepRef.current) setStep((stepRef.current = nextStep));
  }, []);
  return [step / STEP_COUNT, reportProgress];
}
