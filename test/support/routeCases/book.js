export default {
  'POST /attendance/import': () => ({
    multipart: {
      commit: true,
      encoding: 'UTF-8',
      year: 2025,
      dateOrder: 'mdy',
      marks: { P: 'present', M: 'madeUp' },
      answers: {},
      digest: '',
    },
    file: {
      name: 'book.csv',
      type: 'text/csv',
      content: 'Name,7/2,7/9\nAiko,P,M',
    },
  }),
};
