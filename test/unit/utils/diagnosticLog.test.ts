import { createCommonError } from '@cuemark/domain';
import { DiagnosticLog } from '../../../src/utils/diagnosticLog';

function createStorage(value: string | null = null) {
  return {
    getItem: async () => value,
    setItem: async (_key: string, newValue: string) => void (value = newValue),
    removeItem: async () => undefined,
  };
}

test('an entry has the operation, the codes and the call site, and no message', () => {
  const log = new DiagnosticLog();
  const cause = Object.assign(new SyntaxError('Meet Ana\n    at the bank 10:30:00'), {
    code: "Ana's offer.pdf",
  });
  log.addEntry('Import', createCommonError('invalid_input', "Ana's offer.pdf is damaged", { cause }));
  log.addEntry('Export', 'Ana');
  const text = log.formatEntries().join('\n');
  expect(text).toMatch(/x1 Import: AppError invalid_input < SyntaxError\n[^]*diagnosticLog\.test\.ts:\d+/);
  expect(text).not.toMatch(/Ana|bank/);
});

test('the log keeps the latest 200 distinct failures across launches', async () => {
  const storage = createStorage();
  const [firstLog, secondLog] = [new DiagnosticLog(), new DiagnosticLog()];
  await firstLog.attachStorage(storage);
  for (let index = 0; index < 250; index++) firstLog.addEntry(`Operation ${index}`, null);
  for (let index = 0; index < 250; index++) secondLog.addEntry('Retry', null);
  await secondLog.attachStorage(storage);
  const entries = secondLog.formatEntries();
  expect(entries).toHaveLength(200);
  expect(entries[0]).toContain('Operation 51:');
  expect(entries.at(-1)).toContain('x250 Retry');
});

test('a damaged log is replaced, and says so', async () => {
  const log = new DiagnosticLog();
  await log.attachStorage(createStorage('[{"text":'));
  expect(log.formatEntries()).toEqual([expect.stringContaining('Reading the diagnostic log: SyntaxError')]);
});
