import { authRoutes, type TokenGrant } from '@kosher/types/auth';
import type { Route } from '@kosher/types/contract';
import { CodedError, hasCode } from '@kosher/types/errors';
import type { AxiosInstance } from 'axios';
import { z } from 'zod';
import { readReply, requestFor, type InputOf } from './http';
import { Observable, type Watchable } from './observable';

export const storedTokens = z.object({
  version: z.literal(1),
  userId: z.string(),
  accessToken: z.string().optional(),
  refreshToken: z.string().optional(),
});
export type StoredTokens = z.infer<typeof storedTokens>;

export interface TokenStore {
  /** True in browsers, where the refresh token is an HttpOnly cookie and no token is stored. */
  useCookie: boolean;
  load(): Promise<StoredTokens | null>;
  save(tokens: StoredTokens | null): Promise<void>;
}

export type AuthState =
  | { status: 'signedIn'; userId: string }
  /** `rejectedUserId` names the account whose session the server ended. Its outbox must be kept. */
  | { status: 'signedOut'; rejectedUserId?: string };

export interface Auth {
  readonly state: Watchable<AuthState>;
  /** Reads the stored session. It needs no network. */
  restore(): Promise<void>;
  signUp(input: InputOf<typeof authRoutes.signUp>): Promise<void>;
  signIn(input: InputOf<typeof authRoutes.signIn>): Promise<void>;
  /** Starts a session from any other route that grants tokens, such as a password reset. */
  enterBy<R extends Route<z.ZodObject, typeof authRoutes.signIn.reply>>(route: R, input: InputOf<R>): Promise<void>;
  signOut(): Promise<void>;
  /** Runs `attempt` with an access token. On a 401 it refreshes once and runs it again. */
  withToken<Result>(attempt: (accessToken: string) => Promise<Result>): Promise<Result>;
}

export class ServerAuth implements Auth {
  readonly state = new Observable<AuthState>({ status: 'signedOut' });
  private tokens: StoredTokens | null = null;
  private refreshing: Promise<string> | null = null;

  constructor(
    private readonly http: AxiosInstance,
    private readonly store: TokenStore,
  ) {}

  async restore() {
    this.hold(await this.store.load());
  }

  signUp(input: InputOf<typeof authRoutes.signUp>) {
    return this.enterBy(authRoutes.signUp, input);
  }

  signIn(input: InputOf<typeof authRoutes.signIn>) {
    return this.enterBy(authRoutes.signIn, input);
  }

  async enterBy<R extends Route<z.ZodObject, typeof authRoutes.signIn.reply>>(route: R, input: InputOf<R>) {
    await this.keep(await this.post(route, input));
  }

  async signOut() {
    const refreshToken = this.tokens?.refreshToken;
    await this.forget();
    // Signing out works offline too: the tokens are gone from this device either way.
    await this.post(authRoutes.signOut, { refreshToken }).catch(() => undefined);
  }

  async withToken<Result>(attempt: (accessToken: string) => Promise<Result>): Promise<Result> {
    const userId = this.tokens?.userId;
    const accessToken = this.tokens?.accessToken ?? (await this.refresh());
    try {
      return await attempt(accessToken);
    } catch (error) {
      // One account's request is never repeated with another's token.
      if (!hasCode(error, 'UNAUTHENTICATED') || this.tokens?.userId !== userId) throw error;
      const latest = this.tokens?.accessToken;
      return attempt(latest && latest !== accessToken ? latest : await this.refresh());
    }
  }

  private refresh(): Promise<string> {
    this.refreshing ??= this.rotate().finally(() => (this.refreshing = null));
    return this.refreshing;
  }

  /** Only a definite rejection signs out. A time-out or a 503 leaves the session as it was. */
  private async rotate(): Promise<string> {
    const before = this.tokens;
    if (!before) throw new CodedError('UNAUTHENTICATED');
    const grant = await this.post(authRoutes.refresh, { refreshToken: before.refreshToken }).catch((error: unknown) => {
      if (hasCode(error, 'UNAUTHENTICATED')) return null;
      throw error;
    });
    if (this.tokens !== before) throw new CodedError('UNAUTHENTICATED');
    // Tabs share one cookie, so another tab may have signed in as someone else.
    if (grant?.userId !== before.userId) {
      if (grant) this.hold(null, before.userId);
      else await this.forget(before.userId);
      throw new CodedError('UNAUTHENTICATED');
    }
    await this.keep(grant);
    return grant.accessToken;
  }

  private async post<R extends Route>(route: R, input: InputOf<R>) {
    return readReply(route, await this.http(requestFor(route, { ...input, useCookie: this.store.useCookie })));
  }

  private async keep(grant: TokenGrant) {
    const tokens = { version: 1 as const, ...grant };
    await this.store.save(this.store.useCookie ? { version: 1, userId: grant.userId } : tokens);
    this.hold(tokens);
  }

  private async forget(rejectedUserId?: string) {
    this.hold(null, rejectedUserId);
    await this.store.save(null);
  }

  private hold(tokens: StoredTokens | null, rejectedUserId?: string) {
    const sameAccount = tokens?.userId === this.tokens?.userId;
    this.tokens = tokens;
    if (sameAccount) return;
    this.state.set(tokens ? { status: 'signedIn', userId: tokens.userId } : { status: 'signedOut', rejectedUserId });
  }
}
