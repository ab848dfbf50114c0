import { Transform } from 'class-transformer';
import { isURL } from 'class-validator';

import { LIMITS } from '@/constants/contract.generated';
import { i18n } from '@/i18n/i18n';
import { formatFieldError } from '@/utils/errors/errorMessages';

import { FieldRule } from './fieldRules';

const SCHEME_PATTERN = /^[a-z]+:/i;
const HANDLE_PATTERN = /^@([\w.]+)$/;

/** Adds the scheme that people leave out, and lower-cases one that the keyboard capitalized. */
export function normalizeLink(typedLink: string): string {
  const link = typedLink.trim();
  if (link === '') return '';
  return SCHEME_PATTERN.test(link)
    ? link.replace(SCHEME_PATTERN, (scheme) => scheme.toLowerCase())
    : `https://${link}`;
}

/** Drops the scheme that `normalizeLink` restores, so that more of the link fits its field. */
export function abbreviateLink(link: string): string {
  return link.replace('https://', '');
}

/** An empty link has no error, because the list drops it. */
export function getLinkError(typedLink: string): string | undefined {
  const link = normalizeLink(typedLink);
  if (link === '') return undefined;
  if ([...link].length > LIMITS.linkLength) {
    return formatFieldError({ code: 'TOO_LONG', limit: LIMITS.linkLength }, i18n.t);
  }
  if (!link.startsWith('https://')) return formatFieldError({ code: 'INVALID_LINK' }, i18n.t);
  return isURL(link, { disallow_auth: true }) ? undefined : i18n.t('creator.links.incomplete');
}

/** Reads `@name` as an Instagram profile. Returns undefined for any other text. */
export function expandHandle(text: string): string | undefined {
  const handle = HANDLE_PATTERN.exec(text.trim())?.[1];
  return handle && `https://instagram.com/${handle}`;
}

function normalizeLinks(typedLinks: string[]): string[] {
  const links = typedLinks.map((typedLink) => expandHandle(typedLink) ?? normalizeLink(typedLink));
  return [...new Set(links)].filter((link) => link !== '');
}

/** Normalizes links and handles, drops empty and repeated ones, and validates the rest. */
export function LinkListRule(): PropertyDecorator {
  return (target, propertyKey) => {
    Transform(({ value }) => normalizeLinks(value))(target, propertyKey);
    FieldRule<string[]>((links) => links.map(getLinkError).find(Boolean))(target, propertyKey);
  };
}
