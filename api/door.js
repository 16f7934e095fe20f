import { apiClient } from './client.js';
import { http } from './http.js';

// The door tries again by itself, and should not hang on a line that has just died.
const timeout = 8000;

export const getDoor = ({ clubCode, eventId }, signal) =>
  http.get(`/events/${eventId}/door`, { clubCode, signal, timeout });

export const putArrival = ({ clubCode, eventId, memberId }, tap) =>
  http.put(`/events/${eventId}/arrivals/${memberId}`, tap, {
    clubCode,
    timeout,
    send: apiClient,
  });

export const createVisitor = (eventId, visitor) =>
  http.post(`/events/${eventId}/visitors`, visitor);
export const editVisitor = (eventId, id, changes) =>
  http.patch(`/events/${eventId}/visitors/${id}`, changes);
export const deleteVisitor = (eventId, id) =>
  http.delete(`/events/${eventId}/visitors/${id}`);
