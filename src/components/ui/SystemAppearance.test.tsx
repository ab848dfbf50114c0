import { createFakeServices } from '@test/support/fakeServices';
import { render } from '@testing-library/react-native';

import { ServicesContext } from '@/services/ServicesContext';

import { SystemAppearance } from './SystemAppearance';

it.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
] as const)('gives system controls the %s appearance', (appearance, expectedColorScheme) => {
  const services = createFakeServices();

  render(
    <ServicesContext value={services}>
      <SystemAppearance appearance={appearance} />
    </ServicesContext>,
  );

  expect(services.setColorScheme).toHaveBeenCalledWith(expectedColorScheme);
});
