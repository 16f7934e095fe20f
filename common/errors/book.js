export default {
  bookTooLarge: {
    status: 413,
    en: 'One file can hold %{people} people, %{dates} dates, %{cells} cells and %{makeups} make-ups. Import the book a few years at a time',
    ja: '一度に取り込めるのは、%{people}名、%{dates}日分、%{cells}マス、メークアップ%{makeups}件までです。数年ずつに分けて取り込んでください',
  },
};
