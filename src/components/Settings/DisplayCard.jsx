import { LANGUAGES } from '@larkway/domain/languages';
import { useDispatch, useSelector } from 'react-redux';
import { useTranslation } from '../../hooks/useTranslation.js';
import { selectThemeName, setLanguage, setThemeName } from '../../store/preferences.js';
import { Card } from '../Layout/Card.jsx';
import { ChoiceRow } from './ChoiceRow.jsx';

const THEME_NAMES = ['system', 'light', 'dark'];

export function DisplayCard() {
  const { t, language } = useTranslation();
  const dispatch = useDispatch();
  const themeName = useSelector(selectThemeName);
  return (
    <Card icon="palette-outline" title={t('screens.settings.display')}>
      <ChoiceRow
        hasDivider
        icon="translate"
        iconColor="muted"
        title={t('screens.settings.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }))}
        value={language}
        onChange={(value) => dispatch(setLanguage(value))}
      />
      <ChoiceRow
        hasDivider
        icon="theme-light-dark"
        iconColor="muted"
        title={t('screens.settings.theme')}
        options={THEME_NAMES.map((value) => ({
          value,
          label: t(`screens.settings.themes.${value}`),
        }))}
        value={themeName}
        onChange={(value) => dispatch(setThemeName(value))}
      />
    </Card>
  );
}
