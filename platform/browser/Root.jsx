import './fonts.js';

function Root({ children }) {
  return <main className="flex min-w-0 flex-1 flex-col">{children}</main>;
}

export default Root;
