import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { selectLanguage, selectLocale } from '../store/preferences.js';
import { createFormatter } from '../utils/format.js';

const selectFormatter = createSelector([selectLanguage, selectLocale], createFormatter);

export const useFormatter = () => useSelector(selectFormatter);
