import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { ChipGroup } from '../../Controls/ChipGroup.jsx';
import { ChoiceChip } from '../../Controls/ChoiceChip.jsx';
import { Text } from '../../Theme/Text.jsx';

/** The host picks a room and then ticks its members. `roomNumbers` maps user ids to room numbers. */
export function AssignmentPicker({ attendees, roomCount, roomNumbers, onChange }) {
  const { t } = useTranslation();
  const [requestedNumber, setRequestedNumber] = useState(1);
  const selectedNumber = Math.min(requestedNumber, roomCount);
  const getRoomName = (number) => t('screens.liveRoom.breakoutRoom', { number });
  const roomOptions = Array.from({ length: roomCount }, (_, index) => ({
    value: index + 1,
    label: getRoomName(index + 1),
  }));

  return (
    <>
      <ChipGroup
        label={t('screens.liveRoom.breakouts.pickRoom')}
        options={roomOptions}
        value={selectedNumber}
        onChange={setRequestedNumber}
      />
      <View>
        <Text variant="captionStrong" color="muted">
          {t('screens.liveRoom.breakouts.pickPeople', { roomName: getRoomName(selectedNumber) })}
        </Text>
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
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
