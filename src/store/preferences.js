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

/** The account's own choice, which a later choice by another user of the phone does not change. */
export const chosenLanguageSlice = createSlice({
  name: 'chosenLanguage',
  initialState: null,
  reducers: {},
  extraReducers: (builder) => builder.addCase(setLanguage, (_language, { payload }) => payload),
});

export const selectThemeName = (state) => state.preferences.themeName;
export const selectChosenLanguage = (state) => state.chosenLanguage;
export const selectLocale = (state) => state.locale;

export function selectLanguage({ chosenLanguage, preferences, locale }) {
  const language = chosenLanguage ?? preferences.language ?? locale.languageCode;
  return LANGUAGES.includes(language) ? language : DEFAULT_LANGUAGE;
}
