export { default as NotificationsBanner } from './NotificationsBanner.jsx';
export { default as NotificationSettings } from './NotificationSettings.jsx';
