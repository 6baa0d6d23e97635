import { getDayIndex } from '@larkway/domain/calendarGrid';
import { addDaysToKey } from '@larkway/domain/time';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { contentStyles } from '../../Layout/contentStyles.js';
import { COLLAPSED_FRACTION } from '../geometry.js';
import { PagerPages } from '../Pager/PagerPages.jsx';
import { DayPage } from './DayPage.jsx';
import { MonthStatus } from './MonthStatus.jsx';

const AGENDA_ROW_HEIGHT = 66;

/** The status of `month`, then `dayKey` between its neighbors. Remaining props go to DayPage. */
export function PanelBody({ dayKey, month, pager, motion, headerHeight, ...pageProps }) {
  const { fontScale } = useWindowDimensions();
  const collapsedRowCount = Math.floor(
    (COLLAPSED_FRACTION * motion.areaHeight - headerHeight) / (AGENDA_ROW_HEIGHT * fontScale)
  );

  function renderPage(offset) {
    const pageDayKey = addDaysToKey(dayKey, offset);
    return (
      <DayPage
        dayKey={pageDayKey}
        day={month.getDay(pageDayKey)}
        isCurrent={offset === 0}
        motion={motion}
        collapsedRowCount={collapsedRowCount}
        {...pageProps}
      />
    );
  }

  return (
    <>
      <View style={contentStyles.column}>
        <MonthStatus
          query={month.query}
          hasRoomForRow={collapsedRowCount > 0}
          onSnap={motion.snapToIndex}
        />
      </View>
      {month.query.data && (
        <View style={styles.pages}>
          <PagerPages pager={pager} currentIndex={getDayIndex(dayKey)} renderPage={renderPage} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ pages: { flex: 1, overflow: 'hidden' } });
