export { default as SeriesDates } from './SeriesDates.jsx';
export { default as SeriesNotices } from './SeriesNotices.jsx';
export { default as SeriesPattern } from './SeriesPattern.jsx';
