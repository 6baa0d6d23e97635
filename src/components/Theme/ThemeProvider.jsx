import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { THEMES } from '../../constants/theme.js';
import { selectThemeName } from '../../store/preferences.js';
import { Icon } from './Icon.jsx';

const PAPER_SETTINGS = {
  icon: ({ name, size, color }) => <Icon name={name} size={size} color={color} />,
};

export function ThemeProvider({ children }) {
  const themeName = useSelector(selectThemeName);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <PaperProvider theme={THEMES[themeName] ?? THEMES[systemThemeName]} settings={PAPER_SETTINGS}>
      {children}
    </PaperProvider>
  );
}
