import { categories } from '../../common/schemas/documents.js';
import DocumentCategory from '../../screens/DocumentCategory.jsx';
import DocumentDetail from '../../screens/DocumentDetail.jsx';
import Documents from '../../screens/Documents.jsx';
import DocumentUpload from '../../screens/DocumentUpload.jsx';
import NoticeComposer from '../../screens/NoticeComposer.jsx';
import NoticeDetail from '../../screens/NoticeDetail.jsx';
import NoticeUnread from '../../screens/NoticeUnread.jsx';

export default [
  {
    name: 'NoticeDetail',
    path: 'notices/:id',
    screen: NoticeDetail,
    title: 'notices.notice',
  },
  {
    name: 'NewNotice',
    path: 'notices/new',
    screen: NoticeComposer,
    title: 'notices.new',
    secretariat: true,
  },
  {
    name: 'CorrectNotice',
    path: 'notices/:id/edit',
    screen: NoticeComposer,
    title: 'notices.correct',
    secretariat: true,
  },
  {
    name: 'NoticeUnread',
    path: 'notices/:id/unread',
    screen: NoticeUnread,
    title: 'notices.yetToRead',
    secretariat: true,
  },
  {
    name: 'Documents',
    path: 'documents',
    screen: Documents,
    title: 'documents.all',
  },
  {
    name: 'DocumentCategory',
    path: `documents/category/:category(${categories.join('|')})`,
    screen: DocumentCategory,
    title: 'documents.all',
  },
  {
    name: 'DocumentDetail',
    path: 'documents/:id',
    screen: DocumentDetail,
    title: 'documents.detail',
  },
  {
    name: 'DocumentUpload',
    path: 'documents/new',
    screen: DocumentUpload,
    title: 'documents.add',
    secretariat: true,
  },
];
