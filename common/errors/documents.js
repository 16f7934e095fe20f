export default {
  tooManyDocuments: {
    status: 400,
    en: 'An event can have at most %{max} documents',
    ja: '1つの予定に添付できる資料は%{max}件までです',
  },
};
