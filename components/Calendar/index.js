export { default as DayList } from './DayList.jsx';
export { default as MonthGrid } from './MonthGrid.jsx';
export { default as MonthTitle } from './MonthTitle.jsx';
