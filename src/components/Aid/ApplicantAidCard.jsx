import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useGetApplicantAidQuery } from '../../store/aid.js';
import { Button } from '../Controls/Button.jsx';
import { CardQueryView } from '../Feedback/CardQueryView.jsx';
import { Card } from '../Layout/Card.jsx';
import { AidItemRow } from './AidItemRow.jsx';
import { AidSheet } from './AidSheet.jsx';
import { AidStatusChip } from './AidStatusChip.jsx';
import { AmountRow } from './AmountRow.jsx';

export function ApplicantAidCard({ userId }) {
  const { t } = useTranslation();
  const query = useGetApplicantAidQuery({ userId });
  const [isEditing, setIsEditing] = useState(false);
  const aid = query.currentData;

  const renderAid = () => (
    <>
      <View style={styles.amounts}>
        <AmountRow label={t('screens.aid.tuition')} dollars={aid.tuitionCost} />
        <AmountRow label={t('screens.aid.grants')} dollars={aid.aidAmount} />
        {aid.outOfPocket !== null && (
          <AmountRow
            variant="bodyStrong"
            label={t('screens.aid.balance')}
            dollars={aid.outOfPocket}
          />
        )}
      </View>
      {aid.items.map((item) => (
        <AidItemRow key={item.id} item={item} isReadOnly />
      ))}
      {!aid.isReadOnly && (
        <Button
          variant="tonal"
          icon="pencil-outline"
          label={t('screens.aid.form.title')}
          onPress={() => setIsEditing(true)}
          style={styles.button}
        />
      )}
      {isEditing && <AidSheet aid={aid} onClose={() => setIsEditing(false)} />}
    </>
  );

  return (
    <Card
      icon="hand-coin-outline"
      title={t('screens.aid.title')}
      subtitle={aid === null && t('screens.aid.staffEmpty')}
      trailing={aid && <AidStatusChip status={aid.status} />}
    >
      {aid !== null && <CardQueryView query={{ ...query, data: aid }}>{renderAid}</CardQueryView>}
    </Card>
  );
}

const styles = StyleSheet.create({
  amounts: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  button: { margin: SPACING.lg, marginTop: SPACING.xs },
});
