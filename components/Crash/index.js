export { default as CrashBoundary } from './CrashBoundary.jsx';
