import { plainToInstance } from 'class-transformer';

import { CreatorProfileForm } from './creatorForms';
import { abbreviateLink, getLinkError, normalizeLink } from './linkRules';

describe('normalizeLink', () => {
  it.each(['https://instagram.com/Neus', ' instagram.com/Neus ', 'Https://instagram.com/Neus'])(
    'reads %j as an https link',
    (typedLink) => {
      expect(normalizeLink(typedLink)).toBe('https://instagram.com/Neus');
    },
  );
});

describe('abbreviateLink', () => {
  it.each(['https://www.example.com/a', 'https://example.com:8443/?next=https://example.org'])(
    'is reversed by normalizeLink for %s',
    (link) => {
      expect(normalizeLink(abbreviateLink(link))).toBe(link);
    },
  );
});

describe('getLinkError', () => {
  it.each(['', '  ', 'example.com', 'tiktok.com/@neus'])('accepts %j', (typedLink) => {
    expect(getLinkError(typedLink)).toBeUndefined();
  });

  it.each(['http://example.com', 'mailto:neus@example.com'])(
    'asks for https in %j',
    (typedLink) => {
      expect(getLinkError(typedLink)).toContain('https://');
    },
  );

  it.each(['@neusalmar', '@neus.almar', 'neusalmar', 'neus@example.com', 'my site.com'])(
    'asks for a whole link in place of %j',
    (typedLink) => {
      expect(getLinkError(typedLink)).toBe('Enter the whole link, like instagram.com/yourname.');
    },
  );

  it('names the length limit', () => {
    expect(getLinkError(`example.com/${'a'.repeat(300)}`)).toContain('300');
  });
});

describe('LinkListRule', () => {
  it('reads a handle as an Instagram profile', () => {
    const form = plainToInstance(CreatorProfileForm, { socialLinks: [' @neus.almar '] });

    expect(form.socialLinks).toEqual(['https://instagram.com/neus.almar']);
  });

  it('drops empty and repeated links', () => {
    const socialLinks = ['example.com', ' ', 'https://example.com'];

    const form = plainToInstance(CreatorProfileForm, { socialLinks });

    expect(form.socialLinks).toEqual(['https://example.com']);
  });
});
