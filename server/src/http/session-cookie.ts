import { SECOND } from '@standup/domain/time';
import { parseCookie, stringifySetCookie } from 'cookie';
import { SESSION_LIFETIME } from '../features/sessions/service.ts';
import type { Settings } from '../services.ts';

const isSecure = (settings: Settings) => settings.publicUrl.startsWith('https:');

// Browsers let no sibling domain set a cookie with this prefix, and allow it only under HTTPS.
const cookieName = (settings: Settings) => (isSecure(settings) ? '__Host-session' : 'session');

export function readSessionCookie(settings: Settings, header: string | undefined) {
  return parseCookie(header ?? '')[cookieName(settings)];
}

export function sessionCookie(settings: Settings, token: string | null): string {
  return stringifySetCookie({
    name: cookieName(settings),
    value: token ?? '',
    maxAge: token ? SESSION_LIFETIME / SECOND : 0,
    path: '/',
    httpOnly: true,
    sameSite: 'lax',
    secure: isSecure(settings),
  });
}
