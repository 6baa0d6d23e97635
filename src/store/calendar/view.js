import { createSlice } from '@reduxjs/toolkit';

export const calendarViewSlice = createSlice({
  name: 'calendarView',
  initialState: {
    // `{ dayKey, today }`: the selected day, and the day on which it was selected. Null is today.
    selection: null,
    // 'month' or 'week'.
    viewMode: 'month',
    // 'timeline' or 'list'. Null until the user chooses.
    expandedMode: null,
    panelPosition: { snapIndex: 1, scrollOffset: 0 },
  },
  reducers: {
    setSelection(state, { payload }) {
      if (payload?.dayKey !== state.selection?.dayKey) state.panelPosition.scrollOffset = 0;
      state.selection = payload;
    },
    setViewMode(state, { payload }) {
      state.viewMode = payload;
    },
    setExpandedMode(state, { payload }) {
      state.expandedMode = payload;
      state.panelPosition.scrollOffset = 0;
    },
    updatePanelPosition(state, { payload }) {
      Object.assign(state.panelPosition, payload);
    },
  },
  selectors: {
    /** A selection lasts for the day on which it was made, so each new day opens on itself. */
    selectSelectedDayKey: ({ selection }, today) =>
      selection?.today === today ? selection.dayKey : today,
    selectViewMode: (state) => state.viewMode,
    selectExpandedMode: (state) => state.expandedMode,
    selectPanelPosition: (state) => state.panelPosition,
    selectSnapIndex: (state) => state.panelPosition.snapIndex,
  },
});

export const { setSelection, setViewMode, setExpandedMode, updatePanelPosition } =
  calendarViewSlice.actions;
export const {
  selectSelectedDayKey,
  selectViewMode,
  selectExpandedMode,
  selectPanelPosition,
  selectSnapIndex,
} = calendarViewSlice.selectors;
