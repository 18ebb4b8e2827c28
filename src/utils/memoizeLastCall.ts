import { dequal } from 'dequal';

/** Returns the previous result while the arguments are deeply equal to the previous ones. */
export function memoizeLastCall<Arguments extends unknown[], Result>(
  computeResult: (...callArguments: Arguments) => Result,
): (...callArguments: Arguments) => Result {
  let lastCall: { callArguments: Arguments; result: Result } | undefined;
  return (...callArguments) => {
    if (!lastCall || !dequal(lastCall.callArguments, callArguments))
      lastCall = { callArguments, result: computeResult(...callArguments) };
    return lastCall.result;
  };
}
