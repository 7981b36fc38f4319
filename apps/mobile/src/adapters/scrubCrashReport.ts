import type { Breadcrumb, ErrorEvent } from '@sentry/react-native';
import { omit, pick } from 'es-toolkit/object';

const REDACTED = '[redacted]';

const SENSITIVE_PATTERNS = [
  // A query string: positions, search text, or a map app's destination.
  /\?[\w.-]+=[^\s'"]*/g,
  // A JSON Web Token.
  /\beyJ[\w-]+\.[\w-]+\.[\w-]*/g,
  // An email address.
  /[^\s<>'"@]+(@|%40)[^\s<>'"@]+\.\p{L}+/gu,
  // Any decimal number could be a coordinate, even one rounded to 0.1°.
  /-?\b\d{1,3}\.\d+/g,
];

function scrubText(text: string | undefined): string | undefined {
  return (
    text &&
    SENSITIVE_PATTERNS.reduce(
      (result, pattern) => result.replace(pattern, REDACTED),
      text,
    )
  );
}

/** Keeps what kind of thing happened and when. Messages and data may hold anything, so they are dropped. */
export function scrubBreadcrumb(breadcrumb: Breadcrumb): Breadcrumb {
  const outline = pick(breadcrumb, ['type', 'category', 'level', 'timestamp']);
  if (breadcrumb.type !== 'http') {
    return outline;
  }
  const { method, status_code, url } = breadcrumb.data ?? {};
  const urlWithoutQuery = String(url).split(/[?#]/)[0];
  return { ...outline, data: { method, status_code, url: urlWithoutQuery } };
}

export function scrubEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...omit(event, ['user', 'request', 'extra', 'logentry']),
    message: scrubText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map(exception => ({
        ...exception,
        value: scrubText(exception.value),
      })),
    },
    // The SDK adds native breadcrumbs without calling `beforeBreadcrumb`.
    breadcrumbs: event.breadcrumbs?.map(scrubBreadcrumb),
  };
}
