export { default as Account } from './Account.jsx';
export { default as CalendarFeed } from './CalendarFeed.jsx';
export { default as ContactSharing } from './ContactSharing.jsx';
export { default as DemoBanner } from './DemoBanner.jsx';
export { default as EndReason } from './EndReason.jsx';
export { default as YourClubs } from './YourClubs.jsx';
