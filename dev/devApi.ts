/** Path prefix of the development server's HTTP API. */
export const DEV_API_PATH = '/dev-api';

export const PROJECT_ID = 'demo-cuemark';
export const LOOPBACK_HOST = '127.0.0.1';

export interface EmulatorPorts {
  auth: number;
  firestore: number;
  functions: number;
}

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}
