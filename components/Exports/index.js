export { default as ExportButtons } from './ExportButtons.jsx';
