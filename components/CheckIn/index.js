export { default as CheckInPanel } from './CheckInPanel.jsx';
export { default as CheckInState } from './CheckInState.jsx';
export { default as SignInFirst } from './SignInFirst.jsx';
export { default as WhoseAccount } from './WhoseAccount.jsx';
