import { Linking } from 'react-native';

export const links = {
  subscribe(onLink) {
    Linking.getInitialURL().then((url) => url && onLink(url));
    const subscription = Linking.addEventListener('url', ({ url }) => onLink(url));
    return () => subscription.remove();
  },
  openUrl: (url) => Linking.openURL(url),
};
