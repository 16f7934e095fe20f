-- Both are only ever read and written whole, under the event's lock. Every answer
-- fits a question of its event: an edit of the questions clears those that do not.

-- [{id, kind, label, choices: [{id, label, limit}]}], in the order that they are asked.
alter table events add column questions jsonb not null default '[]';

-- [{questionId, choiceId or number}]. They stay, uncounted, while their member is absent.
alter table responses add column answers jsonb not null default '[]';
