export default {
  tooManyDocuments: {
    status: 400,
    en: 'An event can have at most %{max} documents',
    ja: '1つの予定に添付できる資料は%{max}件までです',
  },
  fileNotKept: {
    status: 404,
    en: 'This file is not on this device. Try again when you are connected',
    ja: 'このファイルは端末に保存されていません。接続してからもう一度お試しください',
  },
};
