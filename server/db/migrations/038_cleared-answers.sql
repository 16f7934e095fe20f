alter table messages
  drop constraint messages_kind_check,
  add constraint messages_kind_check check (kind in ('invitation', 'reminder', 'change', 'questions',
    'cancellation', 'restoration', 'withdrawal', 'announcement', 'poll', 'makeup', 'welcome'));
