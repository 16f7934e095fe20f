export { default as Contact } from './Contact.jsx';
export { default as ManageMember } from './ManageMember.jsx';
export { default as Profile } from './Profile.jsx';
export { default as Seats } from './Seats.jsx';
