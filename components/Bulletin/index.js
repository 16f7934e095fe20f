export { default as BulletinPanel } from './BulletinPanel.jsx';
