import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../Controls/Button.jsx';
import { Card } from '../Layout/Card.jsx';
import { Screen } from '../Layout/Screen.jsx';
import { ScrollContent } from '../Layout/ScrollContent.jsx';
import { Text } from '../Theme/Text.jsx';

export function SettingsFormLayout({ title, message, form, children }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={title}
      footer={<Button label={t('actions.save')} isPending={form.isPending} onPress={form.submit} />}
    >
      <ScrollContent>
        <Card isPadded>
          <Text color="muted">{message}</Text>
          {children}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
