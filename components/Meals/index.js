export { default as MealCount } from './MealCount.jsx';
export { default as MealsButton } from './MealsButton.jsx';
export { default as MealsPanel } from './MealsPanel.jsx';
