import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { ChoiceChip } from '../../Controls/ChoiceChip.jsx';
import { SectionTitle } from '../../Layout/SectionTitle.jsx';

/** The host picks a room and then ticks its members. `roomNumbers` maps user ids to room numbers. */
export function AssignmentPicker({ attendees, roomCount, roomNumbers, onChange }) {
  const { t } = useTranslation();
  const [requestedNumber, setRequestedNumber] = useState(1);
  const selectedNumber = Math.min(requestedNumber, roomCount);
  const getRoomName = (number) => t('screens.liveRoom.breakoutRoom', { number });
  const pickRoomLabel = t('screens.liveRoom.breakouts.pickRoom');

  return (
    <>
      <SectionTitle>{pickRoomLabel}</SectionTitle>
      <View role="radiogroup" aria-label={pickRoomLabel} style={styles.chips}>
        {Array.from({ length: roomCount }, (_, index) => index + 1).map((number) => (
          <ChoiceChip
            key={number}
            role="radio"
            label={getRoomName(number)}
            isSelected={number === selectedNumber}
            onPress={() => setRequestedNumber(number)}
          />
        ))}
      </View>
      <SectionTitle>
        {t('screens.liveRoom.breakouts.pickPeople', { roomName: getRoomName(selectedNumber) })}
      </SectionTitle>
      <View style={styles.chips}>
        {attendees.map(({ userId, name }) => {
          const number = roomNumbers[userId];
          const isSelected = number === selectedNumber;
          const isElsewhere = !isSelected && number <= roomCount;
          return (
            <ChoiceChip
              key={userId}
              label={isElsewhere ? `${name} · ${getRoomName(number)}` : name}
              isSelected={isSelected}
              onPress={() =>
                onChange({ ...roomNumbers, [userId]: isSelected ? undefined : selectedNumber })
              }
            />
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
