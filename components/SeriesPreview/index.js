export { default as EditPreview } from './EditPreview.jsx';
export { default as StatusPreview } from './StatusPreview.jsx';
