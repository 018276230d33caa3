import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { DesignProvider } from '../src/components/DesignProvider/DesignProvider';
import { getLanguageDirection, type Language } from '../src/domain/languages';
import { ServicesContext } from '../src/hooks/useServices';
import { i18n } from '../src/i18n';
import type { Services } from '../src/services';
import type { Appearance } from '../src/theme';
import { createFakeServices } from './fakes/createFakeServices';

export interface RenderComponentOptions {
  language?: Language;
  appearance?: Appearance;
  services?: Services;
}

/**
 * Renders `element` with the theme, translations, sheets and toasts, but without a store.
 * A sheet's content mounts one frame after it opens: query it with `findBy`.
 */
export function renderComponent(element: ReactElement, options: RenderComponentOptions = {}) {
  const { language = 'en', appearance = 'light', services = createFakeServices() } = options;
  // The resources are bundled, so the language changes synchronously.
  void i18n.changeLanguage(language);

  function Providers({ children }: { children: ReactNode }) {
    return (
      <ServicesContext value={services}>
        <DesignProvider appearance={appearance} direction={getLanguageDirection(language)}>
          {children}
        </DesignProvider>
      </ServicesContext>
    );
  }

  return render(element, { wrapper: Providers });
}
