import { DEFAULT_LANGUAGE } from '@larkway/domain/languages';
import { I18n } from 'i18n-js';
import en from '../../locales/en.json';
import es from '../../locales/es.json';

const i18n = new I18n({ en, es }, { defaultLocale: DEFAULT_LANGUAGE });

// Inserting all values in one pass keeps user text such as "%{name}" or "$&" literal.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name) => values[name] ?? `[missing ${name}]`);

/** Returns `{ language, t, translateError, translateFieldError }`. */
export function createTranslator(language) {
  const t = (key, values) => i18n.t(key, { ...values, locale: language });
  return {
    language,
    t,
    /** Takes a normalized network error. */
    translateError: (error) =>
      t(`errors.${error.code}`, { defaults: [{ scope: 'errors.internal_error' }] }),
    /** Takes a validation error code. */
    translateFieldError: (code, values) =>
      t(`validation.${code}`, { ...values, defaults: [{ scope: 'validation.invalid' }] }),
  };
}
