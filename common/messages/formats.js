/** The patterns in which US English differs. */
export const usFormats = {
  day: 'EEE, MMM d',
  fullDay: 'EEE, MMM d, yyyy',
  date: 'MMM d, yyyy',
};

export default {
  en: {
    day: 'EEE d MMM',
    fullDay: 'EEE d MMM yyyy',
    date: 'd MMM yyyy',
    month: 'MMMM yyyy',
    shortMonth: 'MMM',
    weekday: 'EEE',
    dayTime: '%{day}, %{time}',
    span: '%{start}–%{end}',
    numbered: '%{title} No. %{number}',
  },
  ja: {
    day: 'M月d日(E)',
    fullDay: 'yyyy年M月d日(E)',
    date: 'yyyy年M月d日',
    month: 'yyyy年M月',
    shortMonth: 'M月',
    weekday: 'E',
    dayTime: '%{day} %{time}',
    span: '%{start}〜%{end}',
    numbered: '第%{number}回 %{title}',
  },
};
