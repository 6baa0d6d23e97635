import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { BrandMark } from '../../components/Brand/BrandMark.jsx';
import { QueryView } from '../../components/Feedback/QueryView.jsx';
import { useOpenUrl } from '../../components/Feedback/useOpenUrl.js';
import { Card } from '../../components/Layout/Card.jsx';
import { GradientCard } from '../../components/Layout/GradientCard.jsx';
import { ListRow } from '../../components/Layout/ListRow.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { ScrollContent } from '../../components/Layout/ScrollContent.jsx';
import { Text } from '../../components/Theme/Text.jsx';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetCollegeQuery } from '../../store/account.js';
import { formatEmail } from '../../utils/format.js';

export function AboutScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const query = useGetCollegeQuery();
  const openUrl = useOpenUrl();

  return (
    <Screen title={t('screens.about.title')}>
      <QueryView query={query}>
        {({ name, supportEmail, supportPhone, privacyUrl }) => (
          <ScrollContent>
            <GradientCard style={styles.brand}>
              <BrandMark size={56} color={colors.gold} />
              <Text variant="title" color="onGradient">
                {t('appName')}
              </Text>
              <Text color="onGradientMuted" align="center">
                {t('screens.about.tagline', { name })}
              </Text>
            </GradientCard>
            <Card
              icon="lifebuoy"
              title={t('screens.about.support')}
              subtitle={t('screens.about.supportHint')}
            >
              <ListRow
                hasDivider
                role="link"
                icon="email-outline"
                iconColor="muted"
                title={t('screens.about.writeToUs')}
                subtitle={formatEmail(supportEmail)}
                onPress={() => openUrl(`mailto:${supportEmail}`)}
              />
              {supportPhone && (
                <ListRow
                  hasDivider
                  role="link"
                  icon="phone-outline"
                  iconColor="muted"
                  title={t('screens.about.callUs')}
                  subtitle={supportPhone}
                  onPress={() => openUrl(`tel:${supportPhone.replace(/[^\d+]/g, '')}`)}
                />
              )}
            </Card>
            <Card>
              <ListRow
                role="link"
                icon="shield-lock-outline"
                iconColor="muted"
                title={t('screens.createAccount.privacy')}
                onPress={() => openUrl(privacyUrl)}
              />
              <ListRow
                hasDivider
                icon="format-font"
                iconColor="muted"
                title={t('screens.about.fonts')}
                subtitle={t('screens.about.fontsLicense')}
              />
            </Card>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.xl },
});
