import { randomUUID } from 'node:crypto';

import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

import type { ErrorCode, SignUpRequest, User } from '@/redux/api/generated/studshelfApi';

export interface FakeAccount {
  user: User;
  password: string;
  isDeleted: boolean;
}

export interface FakeRecord extends Record<string, unknown> {
  id: string;
  updatedAt: string;
  deletedAt?: string | null;
  itemId?: string;
  parts?: { partItemId: string }[];
  missingParts?: { itemId: string }[];
}

export interface StoredRecord {
  userId: string;
  resourcePath: string;
  syncVersion: number;
  record: FakeRecord;
}

export interface StoredFile {
  userId: string;
  ownerId: string;
  mediaRole: string;
  mimeType: string;
  sizeBytes: number;
}

export type FakeState = ReturnType<typeof createFakeState>;

export function createFakeState() {
  return {
    accountsByEmail: new Map<string, FakeAccount>(),
    accountsByToken: new Map<string, FakeAccount>(),
    recordsById: new Map<string, StoredRecord>(),
    filesByKey: new Map<string, StoredFile>(),
    itemsById: new Map<string, { id: string }>(),
    syncVersion: 0,
  };
}

export function createErrorBody(code: ErrorCode) {
  return { error: { code, message: code, requestId: randomUUID() } };
}

export function createHttpError(status: ContentfulStatusCode, code: ErrorCode): HTTPException {
  return new HTTPException(status, { res: Response.json(createErrorBody(code), { status }) });
}

export function addAccount(state: FakeState, { email, password, displayName }: SignUpRequest) {
  const user: User = {
    id: randomUUID(),
    email,
    displayName,
    displayCurrency: null,
    rulesAcceptedAt: null,
    createdAt: new Date().toISOString(),
  };
  const account = { user, password, isDeleted: false };
  state.accountsByEmail.set(email, account);
  return account;
}

export function createSession(state: FakeState, account: FakeAccount) {
  const token = randomUUID();
  state.accountsByToken.set(token, account);
  return { token, user: account.user };
}

export function getToken(context: Context): string {
  return context.req.header('Authorization')?.replace('Bearer ', '') ?? '';
}

export function requireAccount(state: FakeState, context: Context): FakeAccount {
  const account = state.accountsByToken.get(getToken(context));
  if (!account || account.isDeleted) {
    throw createHttpError(401, account ? 'account_deleted' : 'unauthenticated');
  }
  return account;
}
