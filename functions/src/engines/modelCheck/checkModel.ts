import { fork } from 'node:child_process';
import { once } from 'node:events';
import { stripVTControlCharacters } from 'node:util';
import { MINUTE_MS } from '@cuemark/domain';
import { resolveWorkerOptions } from '../common/workerOptions';
import { formatMegabytes } from '../standardModels';
import type { CheckResult, Measurement, ModelCandidate } from './messages';

const TIMEOUT_MS = 15 * MINUTE_MS;
const MAX_LOG_LENGTH = 2000;
const SOURCE_LOCATION_PATTERN = /^\S+:\w+:\d+ /gm;
/** The limits catch a model that is broken, not one that is merely worse. */
const CRITERIA: Record<ModelCandidate['role'], { subject: string; minAccuracy: number }> = {
  speech: { subject: 'words', minAccuracy: 0.7 },
  speakers: { subject: 'speaker labels', minAccuracy: 0.8 },
  writing: { subject: 'decisions and to-dos', minAccuracy: 0.5 },
};

/** sherpa-onnx ends its process on a malformed model, and explains a failure only on standard error. */
async function runInChildProcess(candidate: ModelCandidate): Promise<CheckResult> {
  const { filename } = resolveWorkerOptions(__filename, 'modelCheck.worker');
  const child = fork(filename, {
    // The analyzer loads through `import()`, which needs tsx's ES module hooks too.
    execArgv: filename.endsWith('.ts') ? ['--import', 'tsx'] : [],
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    timeout: TIMEOUT_MS,
    killSignal: 'SIGKILL',
  });
  let log = '';
  let result: CheckResult | undefined;
  child.stderr!.setEncoding('utf8').on('data', (text: string) => (log = (log + text).slice(-MAX_LOG_LENGTH)));
  child.once('message', (message: CheckResult) => {
    result = message;
    child.kill('SIGKILL');
  });
  child.send(candidate);
  await once(child, 'close');

  result ??= {
    failure: child.killed
      ? `no result within ${TIMEOUT_MS} ms`
      : `it ended its process with ${child.signalCode ?? `exit code ${child.exitCode}`}`,
  };
  const logLines = stripVTControlCharacters(log).replace(SOURCE_LOCATION_PATTERN, '').trim().split('\n');
  const detail = logLines.slice(-2).join('; ');
  return 'failure' in result && detail ? { failure: `${result.failure}: ${detail}` } : result;
}

const formatPercentage = (fraction: number) => `${Math.round(100 * fraction)}%`;

function describeMeasurement({ accuracy, realTimeFactor, peakMemoryBytes }: Measurement, subject: string) {
  return [
    accuracy === null
      ? 'accuracy not measured without English'
      : `${formatPercentage(accuracy)} of ${subject} right`,
    `${realTimeFactor.toFixed(1)}x real time`,
    ...(peakMemoryBytes === null ? [] : [`${formatMegabytes(peakMemoryBytes)} of memory`]),
  ].join(', ');
}

/** Runs the reference clip or conversation through one model. `summary` holds its figures or why it failed. */
export async function checkModel(
  candidate: ModelCandidate,
): Promise<{ hasPassed: boolean; summary: string }> {
  const { subject, minAccuracy } = CRITERIA[candidate.role];
  const label = `${candidate.name} (${candidate.role})`;
  const result = await runInChildProcess(candidate);
  if ('failure' in result) return { hasPassed: false, summary: `${label} failed: ${result.failure}` };
  const figures = describeMeasurement(result.measurement, subject);
  return (result.measurement.accuracy ?? 1) >= minAccuracy
    ? { hasPassed: true, summary: `${label} passed: ${figures}` }
    : {
        hasPassed: false,
        summary: `${label} failed: accuracy is below ${formatPercentage(minAccuracy)} (${figures})`,
      };
}
