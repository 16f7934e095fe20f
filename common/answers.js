export const answers = ['attend', 'absent'];
