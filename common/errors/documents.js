export default {
  tooManyDocuments: {
    status: 400,
    en: 'An event can have at most %{max} documents',
    ja: '1つの予定に添付できる資料は%{max}件までです',
  },
  nowhereToKeep: {
    status: 409,
    en: 'This notice’s event has been deleted. To keep one of its files, first choose who can open it on the file’s own page',
    ja: 'このお知らせの予定は削除されています。ファイルを残すには、先に資料の詳細で公開範囲を変更してください',
  },
  fileNotKept: {
    status: 404,
    en: 'This file is not on this device. Try again when you are connected',
    ja: 'このファイルは端末に保存されていません。接続してからもう一度お試しください',
  },
};
