import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { WelcomeSlides } from '../../components/Account/WelcomeSlides.jsx';
import { BrandMark } from '../../components/Brand/BrandMark.jsx';
import { Button } from '../../components/Controls/Button.jsx';
import { Banner } from '../../components/Feedback/Banner.jsx';
import { contentStyles } from '../../components/Layout/contentStyles.js';
import { FocusedStatusBar } from '../../components/Layout/FocusedStatusBar.jsx';
import { GradientView } from '../../components/Theme/GradientView.jsx';
import { Text } from '../../components/Theme/Text.jsx';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { selectEndReason } from '../../store/account.js';
import { setLanguage } from '../../store/preferences.js';

export function WelcomeScreen({ navigation }) {
  const { t, language } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const isAccountDeleted = useSelector(selectEndReason) === 'deleted';
  const otherLanguage = language === 'en' ? 'es' : 'en';

  return (
    <GradientView style={contentStyles.fill}>
      <FocusedStatusBar isOnDark />
      <SafeAreaView style={contentStyles.fill}>
        <View style={[contentStyles.column, styles.header]}>
          <BrandMark size={34} color={colors.gold} />
          <Text variant="title" color="onGradient" allowFontScaling={false} style={styles.appName}>
            {t('appName')}
          </Text>
          <Button
            variant="textOnGradient"
            icon="translate"
            label={t(`languages.${otherLanguage}`)}
            onPress={() => dispatch(setLanguage(otherLanguage))}
          />
        </View>
        <WelcomeSlides />
        <View style={[contentStyles.column, styles.actions]}>
          {isAccountDeleted && (
            <Banner
              tone="success"
              icon="check-circle-outline"
              message={t('errors.account_deleted')}
            />
          )}
          <Button
            variant="gold"
            label={t('screens.welcome.createAccount')}
            onPress={() => navigation.navigate('create-account')}
          />
          <Button
            variant="outlinedOnGradient"
            testID="sign-in-open"
            label={t('screens.welcome.signIn')}
            onPress={() => navigation.navigate('sign-in')}
          />
        </View>
      </SafeAreaView>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.md,
  },
  appName: { flexGrow: 1 },
  actions: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xl },
});
