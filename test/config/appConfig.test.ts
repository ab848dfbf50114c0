import { spawnSync, type SpawnSyncReturns } from 'node:child_process';

import { darkTheme, lightTheme } from '@/theme';

import ca from '../../assets/locales/ca.json';
import en from '../../assets/locales/en.json';
import es from '../../assets/locales/es.json';

interface ColorResources {
  resources: { color: unknown[] };
}

interface ModResults {
  ios: { infoPlist: Record<string, unknown> };
  android: {
    manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } };
    colors: ColorResources;
    colorsNight: ColorResources;
  };
}

function runExpoConfig(
  type: string,
  environment: Record<string, string> = {},
): SpawnSyncReturns<string> {
  return spawnSync('npx', ['expo', 'config', '--type', type, '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', ...environment },
  });
}

describe('the native projects', () => {
  let modResults: ModResults;

  beforeAll(() => {
    modResults = JSON.parse(runExpoConfig('introspect').stdout)._internal.modResults;
  });

  it('declare only the Android permissions that the app uses', () => {
    const permissions = modResults.android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_CALENDAR',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_CALENDAR',
    ]);
  });

  it.each([
    ['colors', lightTheme],
    ['colorsNight', darkTheme],
  ] as const)("use the theme's primary color as Android's accent in %s", (resourceName, theme) => {
    expect(modResults.android[resourceName].resources.color).toContainEqual({
      $: { name: 'colorAccent' },
      _: theme.colors.primary,
    });
  });

  it.each(Object.entries({ ca, en, es }))(
    'declare exactly the iOS permissions that have a text in %s',
    (_language, locale) => {
      // expo-dev-client adds the local-network text and strips it from release builds.
      const usageKeys = Object.keys(modResults.ios.infoPlist).filter(
        (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
      );

      expect(usageKeys.sort()).toEqual(Object.keys(locale.ios).sort());
    },
  );
});

describe('a release build', () => {
  it('fails with a message that names API_URL when it is not set', () => {
    const { status, stderr } = runExpoConfig('public', { NODE_ENV: 'production', API_URL: '' });

    expect(status).toBe(1);
    expect(stderr).toContain('A release build needs the environment variable API_URL');
  });
});
