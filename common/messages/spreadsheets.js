export default {
  en: {
    formats: { xlsx: 'Excel', csv: 'CSV' },
  },
  ja: {
    formats: { xlsx: 'Excel', csv: 'CSV' },
  },
};
