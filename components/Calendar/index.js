export { default as DayList } from './DayList.jsx';
export { default as MonthGrid } from './MonthGrid.jsx';
