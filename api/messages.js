import { anonymously, http } from './http.js';

export const getMessages = clubCode => http.get('/messages', { clubCode });
export const replyByToken = reply => http.post('/reply', reply, anonymously);
export const saveDevice = (clubCode, device) =>
  http.put('/devices', device, { clubCode });
export const deleteDevice = clubCode => http.delete('/devices', { clubCode });
