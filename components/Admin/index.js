export { default as FirstSteps } from './FirstSteps.jsx';
export { default as Menu } from './Menu.jsx';
export { default as NextStep } from './NextStep.jsx';
export { default as Todo } from './Todo.jsx';
export { default as UndatedLeavers } from './UndatedLeavers.jsx';
