import { describeSocialLink } from './socialLinks';

it.each([
  ['https://www.instagram.com/neusalmar', '@neusalmar', 'logo-instagram'],
  ['https://Instagram.com/neus.al_mar/?igsh=abc', '@neus.al_mar', 'logo-instagram'],
  ['https://www.tiktok.com/@neus', '@neus', 'logo-tiktok'],
  ['https://twitter.com/neus', '@neus', 'logo-x'],
  ['https://instagram.com/p/C1a2b3', 'instagram.com', 'logo-instagram'],
  ['https://m.youtube.com/watch?v=abc', 'youtube.com', 'logo-youtube'],
  ['https://www.example.com/neus', 'example.com', 'globe-outline'],
  ['https://instagram.com.example.com/neus', 'instagram.com.example.com', 'globe-outline'],
])('describes %s as %s', (link, label, icon) => {
  expect(describeSocialLink(link)).toMatchObject({ label, icon });
});
