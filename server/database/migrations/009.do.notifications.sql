CREATE TABLE notifications (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users,
  -- The user whose action caused it, and whose name it can contain.
  actor_id TEXT,
  category TEXT NOT NULL,
  title TEXT NOT NULL,
  body TEXT NOT NULL,
  subject_type TEXT NOT NULL,
  subject_id TEXT,
  created_at INTEGER NOT NULL,
  read_at INTEGER
) STRICT;
CREATE INDEX notifications_user_id_index ON notifications (user_id, id);
CREATE INDEX notifications_unread_index ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX notifications_actor_id_index ON notifications (actor_id) WHERE actor_id IS NOT NULL;
CREATE INDEX notifications_subject_id_index ON notifications (subject_id) WHERE subject_id IS NOT NULL;

CREATE TABLE mail_opt_outs (
  user_id TEXT NOT NULL REFERENCES users,
  category TEXT NOT NULL,
  PRIMARY KEY (user_id, category)
) STRICT, WITHOUT ROWID;

-- A row is deleted once the SMTP server has accepted it.
CREATE TABLE mail_outbox (
  id TEXT PRIMARY KEY,
  notification_id TEXT REFERENCES notifications ON DELETE CASCADE,
  to_address TEXT NOT NULL,
  subject TEXT NOT NULL,
  text TEXT NOT NULL,
  attempt_count INTEGER NOT NULL DEFAULT 0,
  next_attempt_at INTEGER NOT NULL
) STRICT;
CREATE INDEX mail_outbox_next_attempt_at_index ON mail_outbox (next_attempt_at);
CREATE INDEX mail_outbox_notification_id_index ON mail_outbox (notification_id);
