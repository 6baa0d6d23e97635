import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../Controls/Button.jsx';
import { Banner } from '../Feedback/Banner.jsx';
import { Card } from '../Layout/Card.jsx';
import { Screen } from '../Layout/Screen.jsx';
import { ScrollContent } from '../Layout/ScrollContent.jsx';

export function SettingsFormLayout({ title, icon, message, form, children }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={title}
      footer={<Button label={t('actions.save')} isPending={form.isPending} onPress={form.submit} />}
    >
      <ScrollContent>
        <Banner tone="primary" icon={icon} message={message} />
        <Card isPadded>{children}</Card>
      </ScrollContent>
    </Screen>
  );
}
