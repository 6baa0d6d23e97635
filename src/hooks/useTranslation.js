import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { selectLanguage } from '../store/preferences.js';
import { createTranslator } from '../utils/translate.js';

const selectTranslator = createSelector([selectLanguage], createTranslator);

export const useTranslation = () => useSelector(selectTranslator);
