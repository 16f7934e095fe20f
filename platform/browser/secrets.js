export const read = async key => localStorage.getItem(key);
export const write = async (key, value) => localStorage.setItem(key, value);
export const remove = async key => localStorage.removeItem(key);
