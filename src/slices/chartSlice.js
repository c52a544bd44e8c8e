import { createSlice } from '@reduxjs/toolkit';

export const chartSlice = createSlice({
  name: 'chart',
  initialState: {
    range: '1D',
    // A range without an entry uses the server's default interval.
    intervalByRange: {},
    type: 'candles',
    indicatorIds: ['ma'],
  },
  reducers: {
    chartRangeChanged(state, { payload: range }) {
      state.range = range;
    },
    chartIntervalChanged(state, { payload: interval }) {
      state.intervalByRange[state.range] = interval;
    },
    chartTypeChanged(state, { payload: type }) {
      state.type = type;
    },
    chartIndicatorToggled(state, { payload: indicatorId }) {
      if (state.indicatorIds.includes(indicatorId)) {
        state.indicatorIds = state.indicatorIds.filter(id => id !== indicatorId);
      } else {
        state.indicatorIds.push(indicatorId);
      }
    },
  },
});

export const { chartRangeChanged, chartIntervalChanged, chartTypeChanged, chartIndicatorToggled } = chartSlice.actions;

export const selectChartRange = state => state.chart.range;
export const selectChartInterval = state => state.chart.intervalByRange[state.chart.range];
export const selectChartType = state => state.chart.type;
export const selectChartIndicatorIds = state => state.chart.indicatorIds;
