export default {
  rosterIsPdf: {
    status: 400,
    en: 'A PDF cannot be imported. Choose the Excel (.xlsx) or CSV file that it was made from',
    ja: 'PDFは取り込めません。元のExcel（.xlsx）またはCSVファイルを選んでください',
  },
  rosterIsXls: {
    status: 400,
    en: 'This is an old Excel file (.xls), or has a password. Save it as .xlsx or CSV, with no password',
    ja: '古いExcel形式（.xls）か、パスワード付きのファイルです。パスワードなしの.xlsxまたはCSVで保存し直してください',
  },
  rosterUnreadable: {
    status: 400,
    en: 'This is not an Excel (.xlsx) or CSV file, or it is damaged. Save it again as one of those',
    ja: 'Excel（.xlsx）やCSVではないか、ファイルが壊れています。どちらかの形式で保存し直してください',
  },
  rosterEncoding: {
    status: 400,
    en: 'The text encoding “%{encoding}” cannot be read. Save the file as .xlsx or CSV UTF-8',
    ja: '文字コード「%{encoding}」は読み取れません。.xlsxまたはCSV UTF-8で保存し直してください',
  },
  rosterQuote: {
    status: 400,
    en: 'A quotation mark (") on line %{line} is out of place or never closed',
    ja: '%{line}行目の引用符（"）の位置が正しくないか、閉じられていません',
  },
  rosterTooManyRows: {
    status: 413,
    en: 'A roster can have at most %{max} rows',
    ja: '名簿は%{max}行までです',
  },
  rosterTooManyColumns: {
    status: 413,
    en: 'A roster can have at most %{max} columns',
    ja: '名簿は%{max}列までです',
  },
  rosterTooManyCommittees: {
    status: 413,
    en: 'A roster can name at most %{max} committees',
    ja: '名簿に書ける委員会は%{max}種類までです',
  },
  tooManyClubFields: {
    status: 409,
    en: 'A club can have at most %{max} fields of its own',
    ja: 'クラブ独自の項目は%{max}個までです',
  },
  rosterUnzipsTooLarge: {
    status: 413,
    en: 'An Excel file can be at most %{megabytes} MB once unzipped. Copy the roster into a new file',
    ja: 'Excelファイルは展開後%{megabytes} MBまでです。名簿だけを新しいファイルにコピーしてください',
  },
  rosterTooHeavy: {
    status: 413,
    en: 'This file has too many cells or too much text to read. Copy the roster, of at most %{max} rows, into a new file, or import it in parts',
    ja: 'セルや文字が多すぎて読み取れません。名簿（%{max}行まで）だけを新しいファイルにコピーするか、何回かに分けて取り込んでください',
  },
};
