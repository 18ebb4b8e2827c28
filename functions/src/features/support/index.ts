import { PRIVACY_POLICY, reportAiContentContract, TERMS_OF_USE } from '@cuemark/domain';
import { onRequest, type Request } from 'firebase-functions/https';
import type { ServerContext } from '../../data/common/context';
import { SECRETS } from '../../data/common/environment';
import { deleteAccount } from '../account/deleteAccount';
import { createSmtpMailer } from '../auth/mailer';
import { getCallerNetworkKey } from '../auth/network';
import { requestCode, verifyCode } from '../auth/signIn';
import { createCallable } from '../callable';
import type { AccountDeletionHook } from '../hooks';
import { type DeletionActions, renderEmailStep, submitDeletionForm } from './deletionPage';
import { renderLegalPage } from './html';
import { reportAiContent } from './reportAiContent';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'";

export function createSupportFunctions(
  context: ServerContext,
  deletionHooks: readonly AccountDeletionHook[],
) {
  const createDeletionActions = (networkKey: string | null): DeletionActions => ({
    requestCode: (email) => requestCode(context, createSmtpMailer(), email, networkKey),
    async deleteAccount(email, code) {
      await verifyCode(context, email, code, networkKey);
      const user = (await context.auth.getUsers([{ email }])).users.find(
        ({ emailVerified }) => emailVerified,
      );
      if (user) await deleteAccount(context, user.uid, deletionHooks);
      return user !== undefined;
    },
  });

  async function renderResponse(request: Request): Promise<string | null> {
    switch (request.path.split('/').at(-1)) {
      case 'privacy':
        return renderLegalPage(PRIVACY_POLICY);
      case 'terms':
        return renderLegalPage(TERMS_OF_USE);
      case 'delete-account':
        return request.method === 'POST'
          ? submitDeletionForm(createDeletionActions(getCallerNetworkKey(request)), request.body as object)
          : renderEmailStep();
      default:
        return null;
    }
  }

  return {
    reportAiContent: createCallable(reportAiContentContract, (report, { userId }) =>
      reportAiContent(context, userId, report),
    ),

    // The name is part of the public addresses that the stores link to.
    pages: onRequest(
      { timeoutSeconds: 540, secrets: [SECRETS.signInCode, SECRETS.smtpUrl, SECRETS.mediaToken] },
      async (request, response) => {
        const page = await renderResponse(request);
        if (page === null) response.sendStatus(404);
        else response.set('Content-Security-Policy', CONTENT_SECURITY_POLICY).type('html').send(page);
      },
    ),
  };
}
