export { default as MonthFigures } from './MonthFigures.jsx';
