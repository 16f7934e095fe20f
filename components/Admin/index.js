export { default as FirstSteps } from './FirstSteps.jsx';
export { default as Menu } from './Menu.jsx';
