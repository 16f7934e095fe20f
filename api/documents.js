import { http, savesNothing } from './http.js';

export const getDocumentCategories = () => http.get('/document-categories');
export const getDocuments = params => http.get('/documents', { params });
export const getDocument = id => http.get(`/documents/${id}`);
export const editDocument = (id, changes) =>
  http.patch(`/documents/${id}`, changes);
export const previewDocumentEdit = (id, changes) =>
  http.post(`/documents/${id}/preview`, changes, savesNothing);
export const deleteDocument = id => http.delete(`/documents/${id}`);
