type Json<T> = { content: { 'application/json': T } };
type Op<Body, Answer> = { requestBody: Json<Body>; responses: { 200: Json<Answer> } };
type Bare<Answer> = { responses: { 200: Json<Answer> } };
type Tokens = { userId: string; accessToken: string; refreshToken?: string | null };
type Login = { email: string; password: string; cookie?: boolean };
export interface paths {
  '/config': { get: Bare<{ mail: boolean; version: string }> };
  '/auth/register': { post: Op<Login, Tokens | { confirmationRequired: boolean }> };
  '/auth/confirm': { post: Op<Login & { code: string }, Tokens> };
  '/auth/login': { post: Op<Login, Tokens> };
  '/auth/refresh': { post: Op<{ refreshToken?: string }, Tokens> };
  '/auth/logout': { post: Op<{ refreshToken?: string }, never> };
  '/auth/logout-all': { post: Bare<never> };
  '/auth/password': { post: Op<{ currentPassword: string; newPassword: string }, never> };
  '/auth/reset/request': { post: Op<{ email: string }, never> };
  '/auth/reset': { post: Op<{ token: string; password: string }, never> };
  '/account': {
    get: Bare<{
      userId: string;
      email: string;
      createdAt: string;
      role: 'member' | 'admin';
      org: { id: string; name: string } | null;
    }>;
    delete: Bare<never>;
  };
  '/sync': { post: Op<{ cursor: string | null; changes: object }, object> };
}
