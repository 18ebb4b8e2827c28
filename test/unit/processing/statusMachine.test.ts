import { getNextStatus } from '@cuemark/domain';

test.each([
  ['recording', 'recording_stopped', 'local'],
  ['local', 'requested_online', 'uploading'],
  ['local', 'requested_offline', 'queued'],
  ['queued', 'connection_restored', 'uploading'],
  ['uploading', 'connection_lost', 'queued'],
  ['uploading', 'job_started', 'processing'],
  ['processing', 'job_completed', 'processed'],
  ['processing', 'error', 'failed'],
  ['failed', 'requested_online', 'uploading'],
])('%s with %s becomes %s', (status, event, expectedStatus) => {
  expect(getNextStatus(status, event)).toBe(expectedStatus);
});

test.each([
  ['recording', 'requested_online'],
  ['processing', 'request_cancelled'],
  ['processed', 'job_started'],
])('%s refuses %s', (status, event) => {
  expect(() => getNextStatus(status, event)).toThrow(`event ${event} is not allowed in status ${status}`);
});
