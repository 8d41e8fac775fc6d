import i18next from "i18next";
import { initReactI18next } from "react-i18next";

import { englishCatalog } from "./catalog";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof englishCatalog };
  }
}

// With inline resources, init completes synchronously.
void i18next.use(initReactI18next).init({
  lng: "en",
  resources: { en: { translation: englishCatalog } },
  // React Native renders text literally, so HTML escaping would show entities in titles.
  interpolation: { escapeValue: false },
});
