export { default as HomeScreen } from './HomeScreen.jsx';
export { default as MemberHome } from './MemberHome.jsx';
export { default as OfficeHome } from './OfficeHome.jsx';
export { default as SavedHomeTop } from './SavedHomeTop.jsx';
export { default as WeeklyWork } from './WeeklyWork.jsx';
