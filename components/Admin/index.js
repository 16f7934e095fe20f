export { default as Menu } from './Menu.jsx';
