import { Button } from '../../components/Controls/Button.jsx';
import { HomeLayout } from '../../components/Home/HomeLayout.jsx';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetCollegeQuery } from '../../store/account.js';

export function DashboardScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <HomeLayout query={useGetCollegeQuery()}>
      {() => (
        <Button
          label={t('screens.application.title')}
          onPress={() => navigation.navigate('application')}
        />
      )}
    </HomeLayout>
  );
}
