import { StyleSheet } from 'react-native';
import { Autolink } from 'react-native-autolink';
import { useOpenUrl } from '../Feedback/useOpenUrl.js';
import { Text } from '../Theme/Text.jsx';

// Another scheme could start an action in any app on the phone.
const OPENABLE_URL_PATTERN = /^(https?|mailto):/i;

/** Text whose web and email addresses are links. Addresses are shown in full, as typed. */
export function MessageText({ text, color, onLinkLongPress }) {
  const openUrl = useOpenUrl();

  function renderLink(_anchorText, match, index) {
    const url = match.getAnchorHref();
    if (!OPENABLE_URL_PATTERN.test(url)) return match.getMatchedText();
    return (
      <Text
        key={index}
        role="link"
        color={color}
        onPress={() => openUrl(url)}
        onLongPress={onLinkLongPress}
        style={styles.link}
      >
        {match.getMatchedText()}
      </Text>
    );
  }

  return <Autolink component={Text} color={color} text={text} renderLink={renderLink} />;
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
