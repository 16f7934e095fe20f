import { http } from './http.js';

export const getDocumentCategories = () => http.get('/document-categories');
export const getDocuments = params => http.get('/documents', { params });
export const getDocument = id => http.get(`/documents/${id}`);
export const editDocument = (id, changes) =>
  http.patch(`/documents/${id}`, changes);
export const previewDocumentEdit = (id, changes) =>
  http.preview(`/documents/${id}`, changes);
export const deleteDocument = id => http.delete(`/documents/${id}`);
