import {
  ACCOUNT_DELETION_PARAGRAPHS,
  AppError,
  createCommonError,
  emailSchema,
  signInCodeSchema,
} from '@cuemark/domain';
import { z } from 'zod';
import { logFailure } from '../../data/common/logFailure';
import { html, type Html, renderPage, renderParagraphs } from './html';

/** Each rejects with an `AppError` to refuse. */
export interface DeletionActions {
  requestCode(email: string): Promise<unknown>;
  /** Resolves to false when the address has no account. */
  deleteAccount(email: string, code: string): Promise<boolean>;
}

const formSchema = z.object({ email: z.string().catch(''), code: z.string().optional().catch('') });

function renderForm(introduction: string, fields: Html, errorMessage?: string): string {
  const paragraphs = [
    ...ACCOUNT_DELETION_PARAGRAPHS,
    "What you added to an organisation stays with it. We keep the store's reference of each purchase, so that it can't be used twice.",
    introduction,
  ];
  // The focus scrolls the alert and its field into view.
  const alert = errorMessage ? html`<p tabindex="-1" autofocus role="alert">${errorMessage}</p>` : '';
  return renderPage(
    'Delete your account',
    html`${renderParagraphs(paragraphs)}${alert}
      <form method="post">${fields}</form>`,
  );
}

export function renderEmailStep(email = '', errorMessage?: string): string {
  return renderForm(
    'In the app, open Me and choose Delete account. Or do it here: we send you a code to confirm that the account is yours.',
    html`<label
        >E-mail<input name="email" type="email" autocomplete="email" value="${email}" required /></label
      ><button>Send code</button>`,
    errorMessage,
  );
}

function renderCodeStep(email: string, errorMessage?: string): string {
  return renderForm(
    `Enter the code from our latest e-mail to ${email}.`,
    html`<input name="email" type="hidden" value="${email}" /><label
        >Code<input name="code" inputmode="numeric" autocomplete="one-time-code" required /></label
      ><button class="destructive">Delete account for good</button>`,
    errorMessage,
  );
}

function getUserMessage(error: unknown): string {
  if (error instanceof AppError) return error.userMessage;
  logFailure('submitDeletionForm', error);
  return createCommonError('server_error', String(error)).userMessage;
}

/** Resolves to the next page. A refusal repeats the step with its reason. */
export async function submitDeletionForm(actions: DeletionActions, body: object): Promise<string> {
  const form = formSchema.parse({ ...body });
  const { data: email, error: emailError } = emailSchema.safeParse(form.email);
  if (emailError) return renderEmailStep(form.email, emailError.issues[0]?.message);
  if (form.code === undefined) {
    return actions.requestCode(email).then(
      () => renderCodeStep(email),
      (error: unknown) => renderEmailStep(email, getUserMessage(error)),
    );
  }
  const { data: code, error: codeError } = signInCodeSchema.safeParse(form.code);
  if (codeError) return renderCodeStep(email, codeError.issues[0]?.message);
  return actions.deleteAccount(email, code).then(
    (isDeleted) =>
      isDeleted
        ? renderPage(
            'Your account was deleted',
            html`<p>The account of ${email} and its private data are erased.</p>`,
          )
        : renderPage('No account found', html`<p>There is no Cuemark account for ${email}.</p>`),
    (error: unknown) => renderCodeStep(email, getUserMessage(error)),
  );
}
