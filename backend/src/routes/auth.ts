import { createRoute } from '@hono/zod-openapi';
import {
  accountSchema,
  codeRequestSchema,
  codeVerificationSchema,
  signInResponseSchema,
} from '@spanwise/core';
import { deleteAccount, getAccount } from '../accounts/account.ts';
import { deleteSession } from '../accounts/sessions.ts';
import { sendSignInCode, verifySignInCode } from '../accounts/signIn.ts';
import { requireSession, type App } from './context.ts';
import { describeBody, describeResponse, ERROR_RESPONSES, restrictAccess } from './routeConfig.ts';
import { runIdempotentWrite } from './writes.ts';

const requestCodeRoute = createRoute({
  method: 'post',
  path: '/auth/code',
  summary: 'Send a one-time sign-in code by e-mail',
  ...restrictAccess('public'),
  request: { body: describeBody(codeRequestSchema) },
  responses: { 204: { description: 'The mail server accepted the message.' }, ...ERROR_RESPONSES },
});

const verifyCodeRoute = createRoute({
  method: 'post',
  path: '/auth/verify',
  summary: 'Exchange a sign-in code for an access token',
  ...restrictAccess('public'),
  request: { body: describeBody(codeVerificationSchema) },
  responses: { 200: describeResponse(signInResponseSchema, 'Signed in.'), ...ERROR_RESPONSES },
});

const signOutRoute = createRoute({
  method: 'post',
  path: '/auth/sign-out',
  summary: 'Revoke the access token',
  ...restrictAccess('user'),
  responses: { 204: { description: 'Signed out.' }, ...ERROR_RESPONSES },
});

const getAccountRoute = createRoute({
  method: 'get',
  path: '/me',
  summary: 'Get the account, its member and its fleet',
  ...restrictAccess('user'),
  responses: { 200: describeResponse(accountSchema, 'The account.'), ...ERROR_RESPONSES },
});

const deleteAccountRoute = createRoute({
  method: 'delete',
  path: '/me',
  summary: 'Delete the account, and its fleet if it has no other active member',
  ...restrictAccess('user'),
  responses: { 204: { description: 'Deleted.' }, ...ERROR_RESPONSES },
});

export function addAuthRoutes(app: App): void {
  app.openapi(requestCodeRoute, async context => {
    await sendSignInCode(context.get('services'), context.req.valid('json').email);
    return context.body(null, 204);
  });

  app.openapi(verifyCodeRoute, async context => {
    const { email, code } = context.req.valid('json');
    return context.json(await verifySignInCode(context.get('services'), email, code), 200);
  });

  app.openapi(signOutRoute, async context => {
    await deleteSession(context.get('services').database, requireSession(context));
    return context.body(null, 204);
  });

  app.openapi(getAccountRoute, async context => {
    const { userId } = requireSession(context);
    return context.json(await getAccount(context.get('services').database, userId), 200);
  });

  app.openapi(deleteAccountRoute, async context => {
    const { userId } = requireSession(context);
    await runIdempotentWrite(context, async (transaction, timestamp) => {
      await deleteAccount(transaction, userId, timestamp);
      return null;
    });
    return context.body(null, 204);
  });
}
