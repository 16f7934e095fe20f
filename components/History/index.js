export { default as HistoryItem } from './HistoryItem.jsx';
export { default as HistoryLink } from './HistoryLink.jsx';
