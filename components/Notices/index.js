export { default as LatestNotices } from './LatestNotices.jsx';
export { default as ManageNotice } from './ManageNotice.jsx';
export { default as NoticeFields } from './NoticeFields.jsx';
export { default as NoticeRow } from './NoticeRow.jsx';
export { default as NoticeText } from './NoticeText.jsx';
export { default as Recipients } from './Recipients.jsx';
export { default as SendButton } from './SendButton.jsx';
export { default as WriteToAttenders } from './WriteToAttenders.jsx';
