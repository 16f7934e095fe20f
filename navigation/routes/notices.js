import { categories } from '../../common/categories.js';

export default [
  { name: 'NoticeDetail', path: 'notices/:id', title: 'notices.notice' },
  {
    name: 'NewNotice',
    path: 'notices/new',
    screen: 'NoticeComposer',
    title: 'notices.new',
    verb: 'notices.manage',
  },
  {
    name: 'CorrectNotice',
    path: 'notices/:id/edit',
    screen: 'NoticeComposer',
    title: 'notices.correct',
    verb: 'notices.manage',
  },
  {
    name: 'NoticeUnread',
    path: 'notices/:id/unread',
    title: 'notices.yetToRead',
    verb: 'notices.manage',
  },
  { name: 'Documents', path: 'documents', title: 'documents.all' },
  {
    name: 'DocumentCategory',
    path: `documents/category/:category(${categories.join('|')})`,
    title: 'documents.all',
  },
  { name: 'DocumentDetail', path: 'documents/:id', title: 'documents.detail' },
  {
    name: 'EditDocument',
    path: 'documents/:id/edit',
    screen: 'DocumentEditor',
    title: 'documents.edit',
    verb: 'documents.manage',
  },
  {
    name: 'DocumentUpload',
    path: 'documents/new',
    title: 'documents.add',
    verb: 'documents.manage',
  },
];
