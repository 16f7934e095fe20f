export { default as CancelPreview } from './CancelPreview.jsx';
export { default as EditPreview } from './EditPreview.jsx';
