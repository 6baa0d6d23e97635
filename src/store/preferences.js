import { DEFAULT_LANGUAGE, LANGUAGES } from '@larkway/domain/languages';
import { createSlice } from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  // A null language follows the device.
  initialState: { language: null, themeName: 'system' },
  reducers: {
    setLanguage(state, { payload }) {
      state.language = payload;
    },
    setThemeName(state, { payload }) {
      state.themeName = payload;
    },
  },
});

/** Mirrors `device.locale.read()`: `{ languageCode, timeZone, uses24HourClock, firstWeekday }`. */
export const localeSlice = createSlice({
  name: 'locale',
  initialState: {},
  reducers: {
    updateLocale(state, { payload }) {
      Object.assign(state, payload);
    },
  },
});

export const { setLanguage, setThemeName } = preferencesSlice.actions;
export const { updateLocale } = localeSlice.actions;

export const selectThemeName = (state) => state.preferences.themeName;
export const selectLocale = (state) => state.locale;

export function selectLanguage({ preferences, locale }) {
  const language = preferences.language ?? locale.languageCode;
  return LANGUAGES.includes(language) ? language : DEFAULT_LANGUAGE;
}
