import type { IconName } from '@/theme';

const NETWORK_ICONS = new Map<string, IconName>([
  ['facebook.com', 'logo-facebook'],
  ['instagram.com', 'logo-instagram'],
  ['threads.com', 'logo-threads'],
  ['threads.net', 'logo-threads'],
  ['tiktok.com', 'logo-tiktok'],
  ['twitter.com', 'logo-x'],
  ['x.com', 'logo-x'],
  ['youtube.com', 'logo-youtube'],
]);

const LINK_PATTERN = /^https:\/\/(?:www\.|m\.)?([^/?#]+)([^?#]*)/i;
const HANDLE_PATH_PATTERN = /^\/@?(?!watch\/?$|profile\.php$)([\w.-]+)\/?$/;

interface SocialLinkDescription {
  icon: IconName;
  host: string;
  /** The handle of a profile on a known network, otherwise the host. */
  label: string;
}

export function describeSocialLink(link: string): SocialLinkDescription {
  const [, typedHost = link, path = ''] = LINK_PATTERN.exec(link) ?? [];
  const host = typedHost.toLowerCase();
  const icon = NETWORK_ICONS.get(host);
  const handle = icon && HANDLE_PATH_PATTERN.exec(path)?.[1];
  return { icon: icon ?? 'globe-outline', host, label: handle ? `@${handle}` : host };
}
