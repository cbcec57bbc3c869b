import type { Context } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { ERROR_STATUSES, type ErrorCode } from '../../http/errorCodes';
import { createRateLimiter } from '../../http/rateLimiter';
import { createRouter, type Router } from '../../http/router';
import { uuidSchema } from '../../http/schemas';
import { deleteAccount } from '../auth/deleteAccount';
import { verifyCredentials } from '../auth/passwords';
import { findMocOverview } from '../gallery/mocOverview';
import {
  deleteAccountFormSchema,
  renderAccountDeletedPage,
  renderDeleteAccountPage,
} from './deleteAccountPage';
import { renderMocPage, renderMocUnavailablePage } from './mocPage';
import { getMocPagePath, getPublicUrl } from './paths';
import { renderPrivacyPage } from './privacyPage';
import { renderRulesPage } from './rulesPage';

const FORM_ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  invalid_request: 'Enter your email and password, and tick the box.',
  invalid_credentials: "That email and password don't match an account.",
  rate_limited: 'Too many attempts. Wait a minute and try again.',
};

const addSecurityHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'none'"],
    imgSrc: ["'self'"],
    styleSrc: ["'unsafe-inline'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
  // The reverse proxy that terminates TLS decides this.
  strictTransportSecurity: false,
});

/** HTML for browsers. These routes are not part of the OpenAPI document. */
export function createPageRoutes(dependencies: Dependencies): Router {
  const { config, database } = dependencies;
  const supportEmail = config.SUPPORT_EMAIL;
  const router = createRouter();
  // The form checks a password, so it shares the counter of the sign-in route.
  const signInLimiter = createRateLimiter(dependencies, 'sign-in');

  async function submitDeleteAccountForm(context: Context, fields: unknown): Promise<void> {
    const { data: credentials } = deleteAccountFormSchema.safeParse(fields);
    if (!credentials) {
      throw new ApiError('invalid_request', 'email, password and confirmation are required');
    }
    await signInLimiter.limitByAddress(context, credentials.email);
    const user = await verifyCredentials(database, credentials);
    await deleteAccount(dependencies, user.id);
  }

  router.get(getMocPagePath(':id'), addSecurityHeaders, async (context) => {
    const { data: mocId } = uuidSchema.safeParse(context.req.param('id'));
    const moc = mocId ? await findMocOverview(database, mocId) : undefined;
    context.header('Cache-Control', 'no-store');
    return moc?.isPublic
      ? context.html(renderMocPage(moc, getPublicUrl(config, context)))
      : context.html(renderMocUnavailablePage(), 404);
  });

  router.get('/privacy', addSecurityHeaders, (context) =>
    context.html(renderPrivacyPage(supportEmail)),
  );

  router.get('/rules', addSecurityHeaders, (context) =>
    context.html(renderRulesPage(supportEmail)),
  );

  router.get('/delete-account', addSecurityHeaders, (context) =>
    context.html(renderDeleteAccountPage({ supportEmail })),
  );

  router.post('/delete-account', addSecurityHeaders, async (context) => {
    const fields = Object.fromEntries(new URLSearchParams(await context.req.text()));
    try {
      await submitDeleteAccountForm(context, fields);
      return context.html(renderAccountDeletedPage());
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      const errorMessage = FORM_ERROR_MESSAGES[error.code] ?? 'Something went wrong. Try again.';
      const page = renderDeleteAccountPage({ supportEmail, email: fields.email, errorMessage });
      return context.html(page, ERROR_STATUSES[error.code]);
    }
  });

  return router;
}
