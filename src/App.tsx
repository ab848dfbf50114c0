import type { ReactElement } from 'react';

import { AccountSheets } from '@/components/account/AccountSheets';
import { CollectionPickerSheet } from '@/components/collections/CollectionPickerSheet';
import { RootNavigator } from '@/navigators/RootNavigator';
import type { AppServices } from '@/services/appServices';
import { useAppFonts } from '@/theme';

import { AppProviders } from './AppProviders';

export function App({ services }: { services: AppServices }): ReactElement {
  const areFontsLoaded = useAppFonts();

  return (
    <AppProviders services={services}>
      {areFontsLoaded && <RootNavigator />}
      <AccountSheets />
      <CollectionPickerSheet />
    </AppProviders>
  );
}
