/** `auto` sets Secure on an HTTPS request, which a trusted proxy reports in X-Forwarded-Proto. */
export const COOKIE_OPTIONS = { path: '/console', httpOnly: true, sameSite: 'lax', secure: 'auto' } as const;
