export default {
  'GET /welcome': () => ({}),
  'POST /welcome': () => ({ json: { to: 'unwelcomed' } }),
  'POST /members/:id/welcome': ({ member }) => ({ params: [member] }),
  'POST /todo/skip': () => ({ json: { step: 'settings' } }),
};
